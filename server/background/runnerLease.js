// graphile-worker leaves the jobs of a dead runner locked for four hours. Here each runner holds an
// advisory lock that ends with its connection, and unlocks the jobs of runners that hold none.
import { setTimeout as sleep } from 'node:timers/promises';

const SWEEP_INTERVAL_MS = 2000;
// A runner can take its first job just before it has its lock.
const MIN_JOB_LOCK_AGE = '5 seconds';
// Ends the session of a server that lost power or its network, and so has stopped sweeping.
const IDLE_SESSION_TIMEOUT = '30s';

const UNLOCK_ORPHANED_JOBS = `
  SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
  FROM graphile_worker.jobs
  WHERE locked_by <> $1 AND locked_at < now() - $2::interval
    AND pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
  HAVING count(*) > 0`;

/**
 * Never resolves: it rejects when `client` fails or `signal` aborts.
 * The caller must then destroy `client`, which releases the lock.
 */
export const holdRunnerLease = async (client, workerPoolId, signal) => {
  await client.query(
    "SELECT pg_advisory_lock(hashtextextended($1, 0)), set_config('idle_session_timeout', $2, false)",
    [workerPoolId, IDLE_SESSION_TIMEOUT],
  );
  for (;;) {
    await client.query(UNLOCK_ORPHANED_JOBS, [workerPoolId, MIN_JOB_LOCK_AGE]);
    await sleep(SWEEP_INTERVAL_MS, null, { signal });
  }
};
