import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { DAY_MS } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import {
  buildImportForm,
  importContacts,
  readContactFixture,
  uploadImport,
} from '../support/imports.js';
import { connectWebsite } from '../support/intake.js';
import { createLead } from '../support/leads.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const JOBBER_FILE = readContactFixture('jobber.csv');
const AMBIGUOUS_DATE_FILE = 'Name,Phone,Date\nAnn Lee,5125550101,03/04/2026';

const listItems = async (owner, path) => (await owner.api.get(path)).items;

test('an import creates customers by default', async () => {
  const owner = await createOwner(server);
  await importContacts(owner, JOBBER_FILE);
  assert.equal((await listItems(owner, '/customers')).length, 3);
});

test('importing a file twice adds nothing', async () => {
  const owner = await createOwner(server);
  await importContacts(owner, JOBBER_FILE);
  assert.equal((await importContacts(owner, JOBBER_FILE)).importedCount, 0);
});

test('importing address-only contacts twice adds nothing', async () => {
  const owner = await createOwner(server);
  await importContacts(owner, 'Name,Address\nÉva Lee,9 Elm St');
  assert.equal(
    (await importContacts(owner, 'Name,Address\nÉva Lee,9 Elm St'))
      .importedCount,
    0,
  );
});

test('two concurrent imports of one file add each contact once', async () => {
  const owner = await createOwner(server);
  await Promise.all([
    importContacts(owner, JOBBER_FILE),
    importContacts(owner, JOBBER_FILE),
  ]);
  assert.equal((await listItems(owner, '/customers')).length, 3);
});

test('leads arrive read, with their own date and the chosen status and assignee', async () => {
  const owner = await createOwner(server);
  await importContacts(owner, JOBBER_FILE, {
    kind: 'leads',
    leadStatus: 'quoted',
    assigneeId: owner.user.id,
  });
  const [lead] = await listItems(owner, '/leads?q=marisol');
  assert.deepEqual(
    [lead.status, lead.assigneeId, lead.createdAt, Boolean(lead.readAt)],
    ['quoted', owner.user.id, '2026-09-25T05:00:00.000Z', true],
  );
});

test('an import notifies and mails nobody', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await importContacts(owner, JOBBER_FILE, {
    kind: 'leads',
    assigneeId: member.user.id,
  });
  const rows = await server.db.queryRows(sql`
    SELECT id FROM notifications WHERE company_id = ${owner.company.id}
    UNION SELECT id FROM outgoing_mails WHERE company_id = ${owner.company.id}`);
  assert.deepEqual(rows, []);
});

test('an import with ambiguous dates cannot start until their order is chosen', async () => {
  await assert.rejects(
    importContacts(await createOwner(server), AMBIGUOUS_DATE_FILE),
    /400.*03\/04\/2026 can be read two ways/,
  );
});

test('the chosen date order is applied', async () => {
  const owner = await createOwner(server);
  const { id } = await uploadImport(owner, AMBIGUOUS_DATE_FILE);
  const draft = await owner.api.patch(`/imports/${id}`, {
    dateOrder: 'dayFirst',
  });
  assert.equal(draft.previewContacts[0].createdAt, '2026-04-03T05:00:00.000Z');
});

test('a large import finishes in the background', async () => {
  const owner = await createOwner(server);
  const rows = Array.from(
    { length: 2100 },
    (value, index) => `Person ${index},${index} Elm St`,
  );
  const { id } = await importContacts(
    owner,
    ['Name,Address', ...rows].join('\n'),
  );
  await server.worker.runQueuedTasks();
  const { status, importedCount } = await owner.api.get(`/imports/${id}`);
  assert.deepEqual([status, importedCount], ['done', 2100]);
});

test('skipped rows download with their reason, and formulas stay text', async () => {
  const owner = await createOwner(server);
  const { id } = await importContacts(
    owner,
    'Name,Phone\nAnn Lee,5125550101\n=1+1,',
  );
  assert.match(
    String(await owner.api.get(`/imports/${id}/skipped-rows`)),
    /3,"No usable phone, e-mail or address","'=1\+1"/,
  );
});

test('undo removes the imported records except those worked on since', async () => {
  const owner = await createOwner(server);
  const { id } = await importContacts(owner, JOBBER_FILE);
  const [linkedCustomer, editedCustomer] = await listItems(owner, '/customers');
  await createLead(owner, { customerId: linkedCustomer.id });
  await owner.api.patch(`/customers/${editedCustomer.id}`, {
    notes: 'Gate code 12',
  });
  await owner.api.post(`/imports/${id}/undo`);
  assert.deepEqual(
    (await listItems(owner, '/customers')).map(customer => customer.id),
    [linkedCustomer.id, editedCustomer.id],
  );
});

test('a file over 20 MB is refused', async () => {
  const owner = await createOwner(server);
  const { status } = await owner.api.request(
    'POST',
    '/imports',
    buildImportForm(Buffer.alloc(21 * 1024 * 1024, 'a')),
  );
  assert.equal(status, 413);
});

test('undo keeps the lead that holds a later website request', async () => {
  const owner = await createOwner(server);
  const postRequest = await connectWebsite(server, owner);
  const { id } = await importContacts(owner, 'Name,Phone\nAnn Lee,5125550101', {
    kind: 'leads',
  });
  await postRequest({ name: 'Ann Lee', phone: '5125550101', issue: 'Leak' });
  await owner.api.post(`/imports/${id}/undo`);
  assert.deepEqual(
    (await listItems(owner, '/leads')).map(lead => lead.issue),
    ['Leak'],
  );
});

test('a draft and its file are deleted after seven days, and a finished import is kept', async () => {
  const owner = await createOwner(server);
  const { id } = await importContacts(owner, JOBBER_FILE);
  await uploadImport(owner, JOBBER_FILE);
  server.clock.advance(8 * DAY_MS);
  await server.worker.runTask('pruneImportDrafts');
  const rows = await server.db.queryRows(sql`
    SELECT id FROM imports WHERE company_id = ${owner.company.id}
    UNION SELECT id FROM files WHERE company_id = ${owner.company.id}`);
  assert.deepEqual(rows, [{ id }]);
});
