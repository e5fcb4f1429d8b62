/** Runs every fake timer, then settles as `promise` does. */
export async function runTimersUntilSettled(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()])
  return promise
}
