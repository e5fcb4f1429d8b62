export function waitForMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

/** Settles as `promise` does, or rejects with `createError()` after `timeoutMs`. */
export function enforceTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs)
    void promise.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
