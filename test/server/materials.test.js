import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { BOUNCING_DOMAIN } from '../../dev/server/mailCatcher.js';
import {
  createMember,
  createOwner,
  generateEmail,
} from '../support/accounts.js';
import { readPdfText } from '../support/pdf.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.close);

const owner = await createOwner(server);
const member = await createMember(server, owner);

const createListPath = async (account = owner, quoteOverrides) =>
  `/jobs/${(await createJob(account, quoteOverrides)).id}/materials`;
const readBundleCount = async (account, path) =>
  (await account.api.get(path)).items.find(item => item.key === 'shingles')
    .quantity;

const waitForMailState = (path, mailState) =>
  waitUntil(async () => {
    await server.worker.runQueuedTasks();
    return (await owner.api.get(path)).mailState === mailState;
  });

test('1,500 sq ft at 6/12 with 12% waste is 57 bundles', async () => {
  const path = await createListPath(owner, {
    footprintSqft: 1500,
    pitchRise: 6,
    wastePct: 12,
  });
  assert.equal(await readBundleCount(owner, path), '57');
});

test('an edit keeps the fields that it does not send', async () => {
  const path = await createListPath();
  await owner.api.patch(path, { version: 1, eaveFt: '1,200' });
  const list = await owner.api.patch(path, { version: 2, ridgeFt: 50 });
  assert.deepEqual([list.eaveFt, list.ridgeFt], ['1200.00', '50.00']);
});

test('of two simultaneous first edits, one is refused as stale', async () => {
  const path = await createListPath();
  const responses = await Promise.all(
    [100, 200].map(eaveFt =>
      owner.api.request('PATCH', path, { version: 1, eaveFt }),
    ),
  );
  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [200, 409],
  );
});

test('new coverage figures change only the lists that were not mailed', async () => {
  const account = await createOwner(server);
  const [mailedPath, unmailedPath] = [
    await createListPath(account),
    await createListPath(account),
  ];
  await account.api.post(`${mailedPath}/send`, {
    supplierEmail: generateEmail(),
  });
  await account.api.patch('/material-coverage', { bundlesPerSquare: 4 });
  assert.equal(await readBundleCount(account, mailedPath), '74');
  assert.equal(await readBundleCount(account, unmailedPath), '99');
});

test('a member cannot change the coverage figures', async () => {
  assert.equal(
    (
      await member.api.request('PATCH', '/material-coverage', {
        bundlesPerSquare: 4,
      })
    ).status,
    403,
  );
});

test('a member sees a list only while on its job’s crew', async () => {
  const job = await createJob(owner);
  const path = `/jobs/${job.id}/materials`;
  assert.equal((await member.api.request('GET', path)).status, 404);
  await owner.api.patch(`/jobs/${job.id}`, { crewIds: [member.user.id] });
  assert.equal(await readBundleCount(member, path), '74');
});

test('the supplier receives the edited list as a PDF with no prices', async () => {
  const path = await createListPath(owner, { product: 'Timberline HDZ' });
  const supplierEmail = generateEmail();
  await owner.api.patch(path, {
    version: 1,
    shingleColor: 'Charcoal',
    quantityOverrides: { shingles: 76 },
    extraItems: [{ description: 'Pipe boots', quantity: 4 }],
  });
  await owner.api.post(`${path}/send`, {
    supplierEmail,
    deliveryDate: '2031-03-14',
  });
  const mail = await server.waitForMail(supplierEmail);
  const text = await readPdfText(mail.attachments[0].content);
  assert.match(
    text,
    /92 Quarry Ridge Rd.*March 14, 2031.*Timberline HDZ, Charcoal.*76 bundles.*Pipe boots 4/,
  );
  assert.doesNotMatch(text, /\$/);
  assert.equal(mail.replyTo.value[0].address, owner.user.email);
});

test('a replayed order is mailed once', async () => {
  const path = await createListPath();
  const order = { supplierEmail: generateEmail() };
  const headers = { 'idempotency-key': randomUUID() };
  await owner.api.post(`${path}/send`, order, headers);
  await owner.api.post(`${path}/send`, order, headers);
  await waitForMailState(path, 'sent');
  assert.equal(server.listMailTo(order.supplierEmail).length, 1);
});

test('a second order to the same supplier says that it replaces the first', async () => {
  const path = await createListPath();
  const order = { supplierEmail: generateEmail() };
  await owner.api.post(`${path}/send`, order);
  await owner.api.post(`${path}/send`, order);
  assert.match(
    (await server.waitForMail(order.supplierEmail, /^Revised/)).text,
    /replaces the list/,
  );
});

test('the sender is notified when the supplier’s server refuses the mail', async () => {
  const path = await createListPath();
  await owner.api.post(`${path}/send`, {
    supplierEmail: `orders@${BOUNCING_DOMAIN}`,
  });
  await waitForMailState(path, 'failed');
  const { items } = await owner.api.get('/notifications');
  assert.match(
    items.find(notification => notification.path === path).title,
    /didn’t reach orders@/,
  );
});

test('an empty list cannot be mailed', async () => {
  const path = await createListPath(owner, {
    kind: 'repair',
    lineItems: [{ description: 'Reseal vent', qty: 1, unitPrice: 250 }],
  });
  await assert.rejects(
    owner.api.post(`${path}/send`, { supplierEmail: generateEmail() }),
    /nothing to order/,
  );
});
