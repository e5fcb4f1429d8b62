import { createMemoryStorage } from "@/dev/memory-storage"

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024

/**
 * AsyncStorage with the weaknesses of both platforms: a value over 2 MiB is written but cannot be
 * read (Android), and `multiSet` writes one key at a time (iOS).
 */
export function createFakeStorage(values = new Map()) {
  const storage = {
    ...createMemoryStorage(values),
    values,
    /** The number of single-key writes and removals that have succeeded. */
    writeCount: 0,
    /** Every write and removal fails once `writeCount` reaches this. */
    maxWriteCount: Infinity,
    shouldFailReads: false,

    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: async (key, value) => applyWrite(() => values.set(key, value)),
    multiSet: async (entries) =>
      entries.forEach(([key, value]) => applyWrite(() => values.set(key, value))),
    multiRemove: async (keys) => keys.forEach((key) => applyWrite(() => values.delete(key))),
  }

  function readValue(key) {
    if (storage.shouldFailReads) throw new Error(`Injected read failure for ${key}`)
    const value = values.get(key) ?? null
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`Value of ${key} exceeds ${ANDROID_MAX_VALUE_BYTES} bytes`)
    }
    return value
  }

  function applyWrite(write) {
    if (storage.writeCount >= storage.maxWriteCount) throw new Error("Injected write failure")
    write()
    storage.writeCount += 1
  }

  return storage
}
