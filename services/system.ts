import { reloadAppAsync } from "expo"
import { randomUUID } from "expo-crypto"
import { getLocales } from "expo-localization"
import { AppState, type AppStateStatus } from "react-native"
import type { Language } from "@/lib/schema"

type Unsubscribe = () => void

export type SystemService = {
  createId: () => string
  getDeviceLanguage(): Language
  subscribeToForeground(listener: () => void): Unsubscribe
  subscribeToBackground(listener: () => void): Unsubscribe
  restartApp(): Promise<void>
}

function subscribeToAppState(status: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (newStatus) => {
    if (newStatus === status) listener()
  })
  return () => subscription.remove()
}

export function createNativeSystemService(): SystemService {
  return {
    createId: randomUUID,
    getDeviceLanguage: () => (getLocales()[0].languageCode === "ur" ? "ur" : "en"),
    subscribeToForeground: (listener) => subscribeToAppState("active", listener),
    subscribeToBackground: (listener) => subscribeToAppState("background", listener),
    restartApp: () => reloadAppAsync(),
  }
}
