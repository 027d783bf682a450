/**
 * Wraps `task` so that runs never overlap. Each call resolves or rejects with a run that started after the call,
 * and all calls that wait for the same run share it.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    waitingRun = null;
    return task();
  }

  return () => {
    waitingRun ??= lastRun.then(startRun, startRun);
    lastRun = waitingRun;
    return waitingRun;
  };
}
