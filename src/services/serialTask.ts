/**
 * Returns a function that runs `task` one at a time. Calls during a run share one further run, so
 * each call resolves after a run that started no earlier than the call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve()
  let isRunWaiting = false

  function startRun(): Promise<void> {
    isRunWaiting = false
    return task()
  }

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true
      lastRun = lastRun.then(startRun, startRun)
    }
    return lastRun
  }
}
