/** Returns a promise that never settles. */
export function createPendingPromise() {
  return new Promise(() => {})
}

export function createNativeError(code) {
  return Object.assign(new Error(`The native call was rejected with ${code}`), { code })
}
