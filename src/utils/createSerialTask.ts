/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all
 * requests made before a run starts share it. The returned promise settles
 * with a run that started after the request.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
