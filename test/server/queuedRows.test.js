import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { queueRows } from '../../server/database/rows.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const ADMIN_SHUTDOWN = '57P01';
const CHECK_VIOLATION = '23514';

const server = await startTestServer();
after(server.close);
await server.db.execute(sql`
  CREATE TABLE debits (account_id uuid, sequence serial, amount integer CHECK (amount > 0));
  CREATE TABLE credits (LIKE debits INCLUDING ALL)`);

const listDebits = async (db, accountId) => {
  const rows = await db.queryRows(
    sql`SELECT amount FROM debits WHERE account_id = ${accountId} ORDER BY sequence`,
  );
  return rows.map(row => row.amount);
};

test('the next statement sees queued rows, in the order they were queued', async () => {
  const accountId = randomUUID();
  await server.db.runTransaction(async db => {
    await queueRows(db, 'debits', [{ accountId, amount: 2 }]);
    await queueRows(db, 'credits', [{ accountId, amount: 9 }]);
    await queueRows(db, 'debits', [{ accountId, amount: 1 }]);
    assert.deepEqual(await listDebits(db, accountId), [2, 1]);
  });
  assert.deepEqual(await listDebits(server.db, accountId), [2, 1]);
});

test('rows that are queued outside a transaction are committed at once', async () => {
  const accountId = randomUUID();
  await queueRows(server.db, 'debits', [{ accountId, amount: 1 }]);
  assert.deepEqual(await listDebits(server.db, accountId), [1]);
});

test('a transaction that throws commits no queued row', async () => {
  const accountId = randomUUID();
  const transaction = server.db.runTransaction(async db => {
    await queueRows(db, 'debits', [{ accountId, amount: 1 }]);
    throw new Error('refused');
  });
  await assert.rejects(transaction, { message: 'refused' });
  assert.deepEqual(await listDebits(server.db, accountId), []);
});

test('a queued row that fails undoes the other queued rows', async () => {
  const accountId = randomUUID();
  const transaction = server.db.runTransaction(async db => {
    await queueRows(db, 'debits', [{ accountId, amount: 1 }]);
    await queueRows(db, 'credits', [{ accountId, amount: -1 }]);
  });
  await assert.rejects(transaction, { code: CHECK_VIOLATION });
  assert.deepEqual(await listDebits(server.db, accountId), []);
});

test('a queued row that fails at commit undoes earlier statements', async () => {
  const accountId = randomUUID();
  const transaction = server.db.runTransaction(async db => {
    await db.execute(
      sql`INSERT INTO debits (account_id, amount) VALUES (${accountId}, 1)`,
    );
    await queueRows(db, 'credits', [{ accountId, amount: -1 }]);
  });
  await assert.rejects(transaction, { code: CHECK_VIOLATION });
  assert.deepEqual(await listDebits(server.db, accountId), []);
});

test('a queued row that fails at commit cancels runAfterCommit', async context => {
  const commitCallback = context.mock.fn();
  const transaction = server.db.runTransaction(async db => {
    db.runAfterCommit(commitCallback);
    await queueRows(db, 'credits', [{ amount: -1 }]);
  });
  await assert.rejects(transaction, { code: CHECK_VIOLATION });
  assert.equal(commitCallback.mock.callCount(), 0);
});

test('statements that are sent together all fail with the error that aborted the transaction', async () => {
  const transaction = server.db.runTransaction(async db => {
    await queueRows(db, 'credits', [{ amount: -1 }]);
    const [, secondResult] = await Promise.allSettled([
      db.execute(sql`SELECT 1`),
      db.execute(sql`SELECT 2`),
    ]);
    throw secondResult.reason;
  });
  await assert.rejects(transaction, { code: CHECK_VIOLATION });
});

test('transactions of queued rows that end together share a commit', async () => {
  const accountId = randomUUID();
  await Promise.all(
    [1, 2].map(amount =>
      queueRows(server.db, 'debits', [{ accountId, amount }]),
    ),
  );
  assert.deepEqual(
    await server.db.queryRows(
      sql`SELECT count(*)::integer AS row_count FROM debits WHERE account_id = ${accountId} GROUP BY xmin`,
    ),
    [{ rowCount: 2 }],
  );
});

test('a transaction that fails in a shared commit does not fail the others', async () => {
  const accountId = randomUUID();
  const results = await Promise.allSettled(
    [[1], [2, -1], [3]].map(amounts =>
      queueRows(
        server.db,
        'debits',
        amounts.map(amount => ({ accountId, amount })),
      ),
    ),
  );
  assert.deepEqual(
    results.map(result => result.reason?.code),
    [undefined, CHECK_VIOLATION, undefined],
  );
  assert.deepEqual((await listDebits(server.db, accountId)).sort(), [1, 3]);
});

test('transactions that end together keep their own columns', async () => {
  const accountId = randomUUID();
  await Promise.all(
    [{ accountId }, { accountId, amount: 1 }].map(row =>
      queueRows(server.db, 'debits', [row]),
    ),
  );
  assert.deepEqual((await listDebits(server.db, accountId)).sort(), [1, null]);
});

test('an undefined field does not drop that column from the rest of a shared commit', async () => {
  const accountId = randomUUID();
  await Promise.all(
    [undefined, 1].map(amount =>
      queueRows(server.db, 'debits', [{ accountId, amount }]),
    ),
  );
  assert.deepEqual((await listDebits(server.db, accountId)).sort(), [1, null]);
});

test('a shared commit that loses its connection is not sent again', async () => {
  const results = await server.db.runTransaction(async db => {
    await db.execute(sql`LOCK TABLE debits`);
    const commits = Promise.allSettled(
      [1, 2].map(amount => queueRows(server.db, 'debits', [{ amount }])),
    );
    await waitUntil(() =>
      server.db.queryRow(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`),
    );
    return commits;
  });
  assert.deepEqual(
    results.map(result => result.reason.code),
    [ADMIN_SHUTDOWN, ADMIN_SHUTDOWN],
  );
});

test('a transaction that has ended refuses a statement', async () => {
  const db = await server.db.runTransaction(transaction => transaction);
  await assert.rejects(db.execute(sql`SELECT 1`), /already ended/);
});
