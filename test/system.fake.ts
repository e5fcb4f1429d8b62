import { randomUUID } from "node:crypto"

export function createFakeSystem(deviceLanguage = "en") {
  const foregroundListeners = new Set()
  const backgroundListeners = new Set()

  const createSubscribe = (listeners) => (listener) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }

  return {
    createId: () => randomUUID(),
    getDeviceLanguage: () => deviceLanguage,
    subscribeToForeground: createSubscribe(foregroundListeners),
    subscribeToBackground: createSubscribe(backgroundListeners),
    restartApp: jest.fn(async () => {}),
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
    emitBackground: () => backgroundListeners.forEach((listener) => listener()),
  }
}
