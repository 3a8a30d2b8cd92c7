import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import {
  attemptSignIn,
  createMember,
  createOwner,
  enableTwoStep,
  generateEmail,
  getTokenState,
  TEST_PASSWORD,
  waitForMailedCode,
} from '../support/accounts.js';
import { createBusyCompany } from '../support/busyCompany.js';
import { connectWebsite, getEstimateFormUrl } from '../support/intake.js';
import { createLead } from '../support/leads.js';
import {
  createCustomerLink,
  listMessages,
  sendMessage,
} from '../support/messages.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
afterEach(() => server.clock.reset());
after(() => server.close());

const SINGLE_ROW_TABLES = ['companies', 'price_books'];

const requestDeletion = ({ api }, overrides) =>
  api.request('POST', '/deletion-request', {
    password: TEST_PASSWORD,
    ...overrides,
  });

const runPurgeAfter = async durationMs => {
  server.clock.advance(durationMs);
  await server.worker.runTask('purgeDeletedData');
  await server.worker.runQueuedTasks();
};

/** Resolves to `{ [tableName]: rows }` for the rows of any table that contain `text`. */
const searchDatabase = async text => {
  const tables = await server.db.queryRows(
    sql`SELECT relid::regclass::text AS name FROM pg_stat_user_tables`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const rows = await server.db.queryRows(
      sql`SELECT t::text AS content FROM ${raw(name)} t WHERE strpos(t::text, ${text}) > 0 ORDER BY 1`,
    );
    if (rows.length > 0) {
      rowsByTable[name] = rows;
    }
  }
  return rowsByTable;
};

const postForm = (path, fields) =>
  fetch(server.url + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });

const requestDeletionCode = async ({ user: { email } }) => {
  await postForm('/delete-account', { email });
  return { email, code: await waitForMailedCode(server, email) };
};

test('deletion needs the password', async () => {
  const owner = await createOwner(server);
  assert.equal(
    (await requestDeletion(owner, { password: 'wrong' })).status,
    400,
  );
  assert.equal(await getTokenState(owner), 'valid');
});

test('a member cannot delete the company', async () => {
  const member = await createMember(server, await createOwner(server));
  assert.equal(
    (await requestDeletion(member, { scope: 'company' })).status,
    403,
  );
});

test('deleting a company closes every account in it', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await requestDeletion(owner);
  for (const account of [owner, member]) {
    assert.equal(await getTokenState(account), 'account_closed');
    assert.equal(
      (await attemptSignIn(server, account)).body.code,
      'account_closed',
    );
  }
});

test('deleting a company stops intake, customer links, calendar feeds and invites', async () => {
  const owner = await createOwner(server);
  const postRequest = await connectWebsite(server, owner);
  const invite = await owner.api.post('/invites', { email: generateEmail() });
  const urls = [
    await getEstimateFormUrl(server, owner),
    await createCustomerLink(owner, (await createLead(owner)).id),
    (await owner.api.post('/calendar-feed')).url,
    invite.url.replace('/join/', '/api/v1/auth/invites/'),
  ];
  const listStatuses = async () =>
    (await Promise.all([postRequest(), ...urls.map(url => fetch(url))])).map(
      response => response.status,
    );
  assert.deepEqual(await listStatuses(), [200, 200, 200, 200, 200]);
  await requestDeletion(owner);
  assert.deepEqual(await listStatuses(), [401, 404, 404, 404, 404]);
});

test('deleting a company drops its queued mail and sends a confirmation', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner);
  await sendMessage(owner, lead.id);
  await requestDeletion(owner);
  await server.waitForMail(owner.user.email, /is being deleted/);
  assert.deepEqual(server.listMailTo(lead.email), []);
});

test('nothing is purged before the 28th day', async () => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await runPurgeAfter(28 * DAY_MS - HOUR_MS);
  assert.equal((await searchDatabase(owner.company.id)).companies.length, 1);
});

test('the purge leaves no row of the company and does not touch its neighbor', async () => {
  const { owner } = await createBusyCompany(server);
  const neighborId = (await createBusyCompany(server)).owner.company.id;
  await server.worker.runQueuedTasks();
  const expectedNeighborRows = await searchDatabase(neighborId);
  await requestDeletion(owner);
  await runPurgeAfter(28 * DAY_MS);
  await server.waitForMail(owner.user.email, /has been erased/);
  assert.deepEqual(await searchDatabase(owner.company.id), {});
  assert.deepEqual(await searchDatabase(owner.user.email), {});
  assert.deepEqual(await searchDatabase(neighborId), expectedNeighborRows);
});

test('a purged company’s token still tells its device to erase its data', async () => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await runPurgeAfter(28 * DAY_MS);
  assert.equal(await getTokenState(owner), 'account_closed');
});

test('a purged member’s token still tells its device to erase its data', async () => {
  const member = await createMember(server, await createOwner(server));
  await requestDeletion(member);
  await runPurgeAfter(28 * DAY_MS);
  assert.equal(await getTokenState(member), 'account_closed');
});

test('every table that can hold company data has the company_id that purge and export look for', async () => {
  const tables = await server.db.queryRows(sql`
    SELECT relname FROM pg_stat_user_tables WHERE schemaname = 'public'
      AND NOT EXISTS (SELECT FROM pg_attribute WHERE attrelid = relid AND attname = 'company_id')
    ORDER BY relname`);
  assert.deepEqual(
    tables.map(table => table.relname),
    [
      'purged_tokens',
      'rate_limits',
      'schema_migrations',
      'socket_io_attachments',
    ],
  );
});

test('every foreign key into a table that grows is indexed, which keeps the purge linear', async () => {
  const unindexedKeys = await server.db.queryRows(sql`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND confrelid NOT IN ('companies'::regclass, 'users'::regclass) 
      AND conrelid::regclass::text <> ALL(${SINGLE_ROW_TABLES})
      AND NOT EXISTS (
        SELECT FROM pg_index WHERE indrelid = conrelid
          AND conkey[cardinality(conkey)] = ANY((indkey::int2[])[0:cardinality(conkey) - 1]))`);
  assert.deepEqual(unindexedKeys, []);
});

test('a member’s purge removes their personal details from every table', async () => {
  const { owner, member } = await createBusyCompany(server);
  await requestDeletion(member);
  await runPurgeAfter(28 * DAY_MS);
  const companyRows = Object.values(
    await searchDatabase(owner.company.id),
  ).flat();
  assert.deepEqual(
    companyRows.filter(row => /Luis|5125550111/.test(row.content)),
    [],
  );
  assert.deepEqual(await searchDatabase(member.user.email), {});
});

test('a purged member’s records stay, under “Former team member”', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const lead = await createLead(member);
  await sendMessage(member, lead.id);
  await requestDeletion(member);
  await runPurgeAfter(28 * DAY_MS);
  const [message] = await listMessages(owner, lead.id);
  assert.equal(
    (await owner.api.get(`/users/${message.userId}`)).name,
    'Former team member',
  );
});

test('the public page deletes a member’s account and leaves the company', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await postForm('/delete-account/confirm', await requestDeletionCode(member));
  assert.equal(await getTokenState(member), 'account_closed');
  assert.equal(await getTokenState(owner), 'valid');
});

test('a code mailed for one account does not delete the company once its user is the last owner', async () => {
  const owner = await createOwner(server);
  const coOwner = await createMember(server, owner, { role: 'owner' });
  const fields = await requestDeletionCode(owner);
  await owner.api.patch(`/users/${coOwner.user.id}`, { role: 'member' });
  assert.equal((await postForm('/delete-account/confirm', fields)).status, 400);
});

test('the public page also asks for the two-step code', async () => {
  const owner = await createOwner(server);
  const { generateCode } = await enableTwoStep(server, owner);
  const fields = await requestDeletionCode(owner);
  assert.equal((await postForm('/delete-account/confirm', fields)).status, 401);
  const response = await postForm('/delete-account/confirm', {
    ...fields,
    twoStepCode: generateCode(1),
  });
  assert.match(await response.text(), /Your company is being deleted/);
});
