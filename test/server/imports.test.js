import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import times from 'lodash-es/times.js';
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
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.close);

const JOBBER_FILE = readContactFixture('jobber.csv');
const AMBIGUOUS_DATE_FILE = 'Name,Phone,Date\nAnn Lee,5125550101,03/04/2026';

const LANDLORD_FILE = [
  'Name,Phone,Address',
  'Eva Lee,5125550101,',
  'Eva Lee,5125550101,9 Elm St',
  'Eva Lee,5125550101,4 Oak St',
].join('\n');

const buildAddressFile = rowCount =>
  [
    'Name,Address',
    ...times(rowCount, index => `Person ${index},${index} Elm St`),
  ].join('\n');

const waitForImport = (owner, id) =>
  waitUntil(async () => {
    await server.worker.runQueuedTasks();
    const contactImport = await owner.api.get(`/imports/${id}`);
    return contactImport.status === 'done' && contactImport;
  });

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

/** Resolves to a draft of leads for a member, and a function that deactivates that member. */
const uploadMemberLeads = async (owner, content) => {
  const { user } = await createMember(server, owner);
  const { id } = await uploadImport(owner, content, {
    kind: 'leads',
    assigneeId: user.id,
  });
  return {
    id,
    deactivateAssignee: () => owner.api.post(`/users/${user.id}/deactivate`),
  };
};

test('an import cannot start once its assignee is deactivated', async () => {
  const owner = await createOwner(server);
  const { id, deactivateAssignee } = await uploadMemberLeads(
    owner,
    JOBBER_FILE,
  );
  await deactivateAssignee();
  await assert.rejects(
    owner.api.post(`/imports/${id}/commit`),
    /400.*assigneeId/,
  );
});

test('leads arrive unassigned when their assignee is deactivated during the import', async () => {
  const owner = await createOwner(server);
  const { id, deactivateAssignee } = await uploadMemberLeads(
    owner,
    buildAddressFile(1001),
  );
  await owner.api.post(`/imports/${id}/commit`);
  await deactivateAssignee();
  await waitForImport(owner, id);
  const [lead] = await listItems(owner, '/leads?status=all');
  assert.equal(lead.assigneeId, null);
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

test('a corrected column changes the preview and its counts', async () => {
  const owner = await createOwner(server);
  const { id } = await uploadImport(owner, 'Name,Reach\nAnn Lee,5125550101');
  const draft = await owner.api.patch(`/imports/${id}`, {
    mapping: ['name', 'phone'],
  });
  assert.deepEqual(
    [draft.previewContacts[0].phone, draft.skippedCount, draft.skippedRows],
    ['+15125550101', 0, []],
  );
});

test('a contact that was added after the preview is left out', async () => {
  const owner = await createOwner(server);
  const { id } = await uploadImport(owner, 'Name,Phone\nAnn Lee,5125550101');
  await owner.api.post('/customers', { name: 'Ann Lee', phone: '5125550101' });
  assert.deepEqual(
    (await owner.api.post(`/imports/${id}/commit`)).skippedRows,
    [{ rowNumber: 2, name: 'Ann Lee', reason: 'Already in your customers' }],
  );
});

for (const [existingRow, row, expectedCount] of [
  ['Éva Lee,,,9 Elm St.', 'EVA LEE,,,9 elm st', 0],
  ['Eva Lee,5125550101,,9 Elm St', 'Eva Lee,,,9 Elm St', 0],
  ['Eva Lee,5125550101,,9 Elm St', 'Eva Lee,5125550101,,', 0],
  ['Eva Lee,,lee@example.com,', 'Eva Lee,,lee@example.com,9 Elm St', 1],
  ['Eva Lee,,lee@example.com,', 'Eva Lee,,lee@example.com,', 0],
  ['Eva Lee,5125550101,,9 Elm St', 'Eva Lee,5125550101,,9 Elm St B', 1],
  ['Eva Lee,5125550101,,9 Elm St', 'Eva Lee,5125550102,,9 Elm St', 1],
]) {
  test(`with "${existingRow}" on file, "${row}" adds ${expectedCount}`, async () => {
    const owner = await createOwner(server);
    const header = 'Name,Phone,Email,Address\n';
    await importContacts(owner, header + existingRow);
    assert.equal(
      (await importContacts(owner, header + row)).importedCount,
      expectedCount,
    );
  });
}

const listAddresses = async owner =>
  (await listItems(owner, '/customers'))
    .map(customer => customer.address)
    .sort();

test('every property is imported when a row without an address comes first', async () => {
  const owner = await createOwner(server);
  await importContacts(owner, LANDLORD_FILE);
  assert.deepEqual(await listAddresses(owner), ['4 Oak St', '9 Elm St']);
});

test('every property is imported once for a stored customer without an address', async () => {
  const owner = await createOwner(server);
  await owner.api.post('/customers', { name: 'Eva Lee', phone: '5125550101' });
  await importContacts(owner, LANDLORD_FILE);
  await importContacts(owner, LANDLORD_FILE);
  assert.deepEqual(await listAddresses(owner), ['', '4 Oak St', '9 Elm St']);
});

/** Resolves to the most transactions that were seen writing to `imports` at once, until `requests` end. */
const measurePeakTransactionCount = async requests => {
  let isPending = true;
  Promise.allSettled(requests).then(() => {
    isPending = false;
  });
  let peakCount = 0;
  while (isPending) {
    const locks = await server.db.queryRows(sql`
      SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
      WHERE datname = current_database() AND relation = 'imports'::regclass AND mode = 'RowExclusiveLock'`);
    peakCount = Math.max(peakCount, locks.length);
  }
  await Promise.all(requests);
  return peakCount;
};

test('concurrent uploads hold one database connection at a time', async () => {
  const owner = await createOwner(server);
  const uploads = times(6, () => uploadImport(owner, buildAddressFile(500)));
  assert.equal(await measurePeakTransactionCount(uploads), 1);
});

test('concurrent corrections hold one database connection at a time', async () => {
  const owner = await createOwner(server);
  const drafts = await Promise.all(
    times(6, () => uploadImport(owner, buildAddressFile(500))),
  );
  const corrections = drafts.map(({ id }) =>
    owner.api.patch(`/imports/${id}`, { kind: 'leads' }),
  );
  assert.equal(await measurePeakTransactionCount(corrections), 1);
});

test('a large import finishes in the background', async () => {
  const owner = await createOwner(server);
  const { id } = await importContacts(owner, buildAddressFile(3100));
  assert.equal((await waitForImport(owner, id)).importedCount, 3100);
});

test('a small import waits for a running one, and so adds none of its contacts', async () => {
  const owner = await createOwner(server);
  await importContacts(owner, buildAddressFile(1100));
  const { id } = await importContacts(owner, buildAddressFile(5));
  assert.equal((await waitForImport(owner, id)).importedCount, 0);
});

test('the download holds every skipped row', async () => {
  const owner = await createOwner(server);
  const { id } = await uploadImport(
    owner,
    `Name,Phone\n${'Ann Lee,\n'.repeat(1200)}`,
  );
  const csv = String(await owner.api.get(`/imports/${id}/skipped-rows`));
  assert.equal(csv.match(/Ann Lee/g).length, 1200);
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

test('a draft and its rows are deleted after seven days, and a finished import is kept', async () => {
  const owner = await createOwner(server);
  const { id } = await importContacts(owner, JOBBER_FILE);
  await uploadImport(owner, JOBBER_FILE);
  server.clock.advance(8 * DAY_MS);
  await server.worker.runTask('pruneImportDrafts');
  const rows = await server.db.queryRows(sql`
    SELECT id FROM imports WHERE company_id = ${owner.company.id}
    UNION SELECT import_id FROM import_batches WHERE company_id = ${owner.company.id}`);
  assert.deepEqual(rows, [{ id }]);
});
