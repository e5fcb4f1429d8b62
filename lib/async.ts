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

type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts each task after the previous one has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task, task)
    lastTask = result
    return result
  }
}
