import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { selectRecordsAsJson } from '../../server/access/recordJson.js';
import { selectRecords } from '../../server/access/records.js';
import { authenticateToken } from '../../server/auth/sessions.js';
import { createContext } from '../../server/context.js';
import { BatchingSocket } from '../../server/database/batchingSocket.js';
import { createPool } from '../../server/database/pool.js';
import { acquireLock } from '../../server/database/rows.js';
import { createBusyCompany } from '../support/busyCompany.js';
import { createLead } from '../support/leads.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.close);
const { services } = server.app;
const { owner, member } = await createBusyCompany(server);

test('every collection has the same values as JSON and as rows', async () => {
  const context = createContext(services, owner);
  const selection = { orderBy: sql`t.id` };
  for (const collection of services.collections) {
    const texts = await selectRecordsAsJson(context, collection, selection);
    assert.deepEqual(
      texts.map(text => JSON.parse(text)),
      await selectRecords(context, collection, selection),
    );
  }
});

test('tokens that are checked together each get their own result', async () => {
  const results = await Promise.allSettled(
    [member.token, 'unknown', owner.token, member.token].map(token =>
      authenticateToken(createContext(services), token),
    ),
  );
  assert.deepEqual(
    results.map(({ value, reason }) => value?.user.id ?? reason.code),
    [member.user.id, 'signed_out', owner.user.id, member.user.id],
  );
});

test('prepared statements outlast a newer server adding columns', async () => {
  await createLead(owner);
  await server.db.execute(sql`ALTER TABLE leads ADD added_later text`);
  await server.db.execute(sql`ALTER TABLE companies ADD added_later text`);
  assert.equal((await createLead(owner)).name, 'Theo Brandt');
});

test('a transaction that loses a deadlock runs again', async () => {
  let attemptCount = 0;
  const acquireLocks = (firstName, secondName) =>
    server.db.runTransaction(async db => {
      await acquireLock(db, firstName);
      attemptCount += 1;
      await waitUntil(() => attemptCount >= 2);
      await acquireLock(db, secondName);
    });
  await Promise.all([acquireLocks('a', 'b'), acquireLocks('b', 'a')]);
  assert.equal(attemptCount, 3);
});

test('statements that are issued together leave in one socket write', async context => {
  const socket = new BatchingSocket();
  const pool = createPool(server.database.url, { stream: () => socket });
  context.after(() => pool.end());
  const client = await pool.connect();
  const { mock: batchWrites } = context.mock.method(socket, '_writev');
  await Promise.all([client.query('SELECT 1'), client.query('SELECT 2')]);
  client.release();
  assert.deepEqual(
    batchWrites.calls.map(({ arguments: [chunks] }) => chunks.length),
    [2],
  );
});
