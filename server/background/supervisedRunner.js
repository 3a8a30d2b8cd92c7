// Keeps a graphile-worker runner alive through a database outage.
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';
import { holdRunnerLease } from './runnerLease.js';

const RESTART_DELAY_MS = 1000;
// `runner.stop` can hang after a connection failure, which must not block the replacement.
const STOP_TIMEOUT_MS = 10000;
// By default, a failure to record a job's result is an unhandled rejection, which ends the process.
// With batching on, it is a `pool:fatalError` event, after which the runner takes no more jobs.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Resolves to `{ failure, stop }`. `failure` resolves to an error once the runner must be replaced. */
const startLeasedRunner = async ({
  stopTimeoutMs = STOP_TIMEOUT_MS,
  ...options
}) => {
  const leaseClient = await options.pgPool.connect();
  const leaseController = new AbortController();
  const releaseLease = () => {
    leaseController.abort();
    leaseClient.release(true);
  };
  const events = new EventEmitter();
  const failure = new Promise(resolve => {
    events.once('pool:create', ({ workerPool }) =>
      holdRunnerLease(leaseClient, workerPool.id, leaseController.signal).catch(
        resolve,
      ),
    );
    events.once('pool:fatalError', ({ error }) => resolve(error));
    // The database may have locked a job for this runner before the response was lost.
    events.once('worker:getJob:error', ({ error }) => resolve(error));
  });
  try {
    const runner = await run({ ...options, events, preset: PRESET });
    const stop = () =>
      Promise.race([
        runner.stop(),
        sleep(stopTimeoutMs, null, { ref: false }),
      ]).finally(releaseLease);
    return { failure, stop };
  } catch (error) {
    releaseLease();
    throw error;
  }
};

/** `options` are those of graphile-worker's `run`, and `stopTimeoutMs`. Resolves to `{ stop }`. */
export const startSupervisedRunner = async (options, logger) => {
  const logError = error => logger.warn({ err: error }, 'task runner failed');
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  /** Resolves to null when `signal` aborts first. */
  const restartRunner = async () => {
    while (!signal.aborted) {
      try {
        await sleep(RESTART_DELAY_MS);
        return await startLeasedRunner(options);
      } catch (error) {
        logError(error);
      }
    }
    return null;
  };

  const superviseRunner = async firstRunner => {
    for (let runner = firstRunner; runner; runner = await restartRunner()) {
      const error = await Promise.race([
        runner.failure,
        stopRequest.then(() => null),
      ]);
      if (error) {
        logError(error);
      }
      await runner.stop().catch(logError);
    }
  };

  const supervision = superviseRunner(await startLeasedRunner(options));
  return {
    stop: () => {
      stopController.abort();
      return supervision;
    },
  };
};
