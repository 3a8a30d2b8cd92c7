// Runs an async task one call at a time. Calls made while it is running share one further run.
export const createSerialRunner = task => {
  let lastRun = Promise.resolve();
  let queuedRun = null;
  let isStopped = false;

  return {
    /** Settles with a run that started after this call. */
    run: () => {
      if (!queuedRun) {
        queuedRun = lastRun.then(() => {
          queuedRun = null;
          return isStopped ? undefined : task();
        });
        // The caller handles a rejection; the next run only needs to wait for it.
        lastRun = queuedRun.catch(() => {});
      }
      return queuedRun;
    },

    /** Prevents further runs, and resolves when the current one has ended. */
    stop: () => {
      isStopped = true;
      return lastRun;
    },
  };
};
