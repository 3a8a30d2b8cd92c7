import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, test } from 'node:test';
import times from 'lodash-es/times.js';
import sql from 'sql-template-tag';
import { createApiClient } from '../../dev/server/apiClient.js';
import {
  buildDatabaseUrl,
  createTemporaryDatabase,
} from '../../dev/server/databases.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createPool } from '../../server/database/pool.js';
import { createLogger } from '../../server/logger.js';
import {
  createOwner,
  generateEmail,
  signInAgain,
} from '../support/accounts.js';
import { createBusyCompany } from '../support/busyCompany.js';
import { createLead } from '../support/leads.js';
import { createQuote } from '../support/quotes.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { readZipEntries } from '../support/zip.js';

const database = await createTemporaryDatabase();
const mailCatcher = await startMailCatcher();
const startServerOn = serverDatabase =>
  startTestServer({
    peer: { database: serverDatabase, mailCatcher },
    logger: createLogger('silent'),
  });
const [server, secondServer] = await Promise.all([
  startServerOn(database),
  startServerOn(database),
]);
after(async () => {
  await Promise.all([server.close(), secondServer.close()]);
  await Promise.all([mailCatcher.close(), database.drop()]);
});

const getHealthStatus = async ({ url }) =>
  (await createApiClient(url).request('GET', '/health')).status;

/** Drops every database connection, and refuses new ones until the health check has noticed. */
const simulateOutage = async () => {
  const databaseName = new URL(database.url).pathname.slice(1);
  const adminPool = createPool(buildDatabaseUrl('postgres'));
  await adminPool.query(
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
  );
  await waitUntil(async () => {
    const { rowCount } = await adminPool.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
    return rowCount === 0;
  });
  try {
    await waitUntil(async () => (await getHealthStatus(server)) === 503);
  } finally {
    await adminPool.query(
      `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
    );
    await adminPool.end();
  }
};

test('two servers that start together on an empty database both serve it', async () => {
  const owner = await createOwner(server);
  assert.equal((await signInAgain(secondServer, owner)).user.id, owner.user.id);
});

test('a pg_dump backup restores every record and photo, and numbering continues', async context => {
  const { owner } = await createBusyCompany(server);
  const backup = execFileSync('pg_dump', ['--format=custom', database.url], {
    maxBuffer: Infinity,
  });
  const restoredDatabase = await createTemporaryDatabase();
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', '--dbname', restoredDatabase.url],
    { input: backup },
  );
  const restoredServer = await startServerOn(restoredDatabase);
  context.after(async () => {
    await restoredServer.close();
    await restoredDatabase.drop();
  });

  const restoredOwner = await signInAgain(restoredServer, owner);
  assert.deepEqual(
    await readZipEntries(await restoredOwner.api.get('/export')),
    await readZipEntries(await owner.api.get('/export')),
  );
  assert.equal((await createQuote(restoredOwner)).number, 'Q-0003');
});

// It precedes the other outages, whose late resync would also satisfy it.
test('sockets are told to read the feed after a database outage', async () => {
  const owner = await createOwner(server);
  const { socket } = await connectSocket(secondServer.url, owner.token);
  const events = [];
  socket.on('changes', event => events.push(event));

  await simulateOutage();

  // Only a resync names no collection.
  assert.deepEqual(
    await waitUntil(() => events.find(event => event.collections.length === 0)),
    { collections: [] },
  );
});

test('requests and cross-server events resume after a database outage', async () => {
  const owner = await createOwner(server);
  const { collectionNames } = await connectSocket(
    secondServer.url,
    owner.token,
  );

  await simulateOutage();

  assert.equal(await getHealthStatus(server), 200);
  // Events sent before the second server has subscribed again are lost, so this keeps writing.
  await waitUntil(async () => {
    await createLead(owner);
    return collectionNames.includes('leads');
  });
});

test('mail that was being sent when the database went down is delivered afterwards', async () => {
  const owner = await createOwner(server);
  await server.worker.runQueuedTasks();
  const emails = times(3, generateEmail);
  await Promise.all(emails.map(email => owner.api.post('/invites', { email })));

  // The table lock keeps the delivery tasks running until the outage, which also ends this transaction.
  const interruptedTransaction = secondServer.db.runTransaction(async db => {
    await db.execute(sql`LOCK outgoing_mails`);
    await server.worker.start();
    await waitUntil(
      async () =>
        (await db.execute(
          sql`SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`,
        )) >= emails.length,
    );
    await simulateOutage();
  });
  await assert.rejects(interruptedTransaction, /connection/);

  await waitUntil(() =>
    emails.every(email => server.listMailTo(email).length > 0),
  );
});
