// Each fault breaks one part of the cluster, and resolves once that part is back.
import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { waitUntil } from '../../test/support/waitUntil.js';

const STALL_DURATION_MS = 200;

// The advisory lock is free only for a runner that was killed earlier.
const countRunnersSendingMail = db =>
  db.execute(sql`
    SELECT DISTINCT locked_by FROM graphile_worker.jobs
    WHERE task_identifier = 'deliverMail' AND NOT pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`);

/** Mail is stalled first, so that the server dies while it holds tasks. */
export const killServer = async ({ servers, mailProxy, db }, server) => {
  mailProxy.stall();
  await sleep(STALL_DURATION_MS);
  await waitUntil(
    async () => (await countRunnersSendingMail(db)) >= servers.length,
  );
  await server.kill();
  mailProxy.restore();
  await server.restart();
};

/** The stall loses responses too, so some work is done without the server learning of it. */
export const cutConnections = async (proxy, durationMs) => {
  proxy.stall();
  await sleep(STALL_DURATION_MS);
  proxy.cut();
  await sleep(durationMs);
  proxy.restore();
};
