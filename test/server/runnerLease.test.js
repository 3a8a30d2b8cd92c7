import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { queueTask } from '../../server/background/queue.js';
import { acquireLock } from '../../server/database/rows.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.close);

const listLockHolders = async () =>
  (
    await server.db.queryRows(
      sql`SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = 'slowTask' AND locked_by IS NOT NULL`,
    )
  ).map(row => row.lockedBy);

test('a dead runner’s task is unlocked, and a live runner keeps its slow task', async () => {
  for (const jobKey of ['dead', 'live']) {
    await queueTask(server, 'slowTask', {}, { jobKey });
  }
  await server.db.execute(sql`
    UPDATE graphile_worker._private_jobs SET locked_by = key, locked_at = now() - interval '1 hour'`);

  await server.db.runTransaction(async db => {
    await acquireLock(db, 'live');
    await server.worker.start();
    await waitUntil(async () => !(await listLockHolders()).includes('dead'));
    assert.deepEqual(await listLockHolders(), ['live']);
  });
});
