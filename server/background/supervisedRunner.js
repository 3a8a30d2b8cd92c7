// Keeps a graphile-worker runner alive through a database outage.
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;
// By default, a failure to record a job's result is an unhandled rejection, which ends the process.
// With batching on, it is a `pool:fatalError` event, after which the runner takes no more jobs.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** `options` are those of graphile-worker's `run`. Resolves to `{ stop }`. */
export const startSupervisedRunner = async (options, logger) => {
  const logError = error =>
    logger.warn({ err: error }, 'task runner restart failed');
  let runner = null;
  let pendingRestart = null;
  let isStopped = false;

  const startRunner = async () => {
    runner = await run({ ...options, preset: PRESET });
    runner.events.once('pool:fatalError', ({ workerPool }) => {
      pendingRestart = restartRunner(workerPool.id);
    });
  };

  const restartRunner = async failedPoolId => {
    runner.stop().catch(logError);
    runner = null;
    while (!runner && !isStopped) {
      await sleep(RESTART_DELAY_MS);
      // The failed runner's jobs would otherwise stay locked for four hours.
      await options.pgPool
        .query('SELECT graphile_worker.force_unlock_workers($1)', [
          [failedPoolId],
        ])
        .then(startRunner)
        .catch(logError);
    }
  };

  await startRunner();
  return {
    stop: async () => {
      isStopped = true;
      await pendingRestart;
      await runner?.stop();
    },
  };
};
