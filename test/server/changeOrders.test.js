import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addMilliseconds, HOUR_MS } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import {
  addSignedChange,
  createChangeOrder,
  DECKING_ITEM,
  getJob,
  signChangeOrder,
} from '../support/jobs.js';
import { createCustomerLink } from '../support/messages.js';
import { countPdfImages, readPdfText } from '../support/pdf.js';
import { uploadPhoto } from '../support/photos.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const owner = await createOwner(server);

const SIGNATURE_FORM = { signerName: 'Theo Brandt', consent: 'on', version: 1 };
const TEN_SHEETS = { lineItems: [{ ...DECKING_ITEM, qty: '10' }] };

const createSentChangeOrder = async () => {
  const job = await createJob(owner);
  const changeOrder = await createChangeOrder(owner, job);
  const path = `/change-orders/${changeOrder.id}`;
  const { url } = await owner.api.post(`${path}/send`);
  return { job, changeOrder, path, url };
};

const submitForm = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields) });

const getContractTotal = async job => (await getJob(owner, job)).contractTotal;

test('a change order is taxed at its quote’s rate, whatever the client sends', async () => {
  const job = await createJob(owner, { taxPct: '8.25' });
  const changeOrder = await createChangeOrder(owner, job, {
    taxPct: '0',
    total: '1',
  });
  assert.equal(changeOrder.total, '368.05');
});

test('only a signed change order changes the contract total', async () => {
  const { job, changeOrder, url } = await createSentChangeOrder();
  await fetch(url);
  assert.equal(await getContractTotal(job), '9840.00');
  await signChangeOrder(owner, changeOrder);
  assert.equal(await getContractTotal(job), '10180.00');
});

test('signing by link twice at once counts once', async () => {
  const { job, url } = await createSentChangeOrder();
  const responses = await Promise.all([
    submitForm(`${url}/sign`, SIGNATURE_FORM),
    submitForm(`${url}/sign`, SIGNATURE_FORM),
  ]);
  for (const response of responses) {
    assert.match(await response.text(), /Signed by Theo Brandt/);
  }
  assert.equal(await getContractTotal(job), '10180.00');
});

test('a signature without consent is refused and keeps the typed name', async () => {
  const { url } = await createSentChangeOrder();
  const response = await submitForm(`${url}/sign`, {
    ...SIGNATURE_FORM,
    consent: '',
  });
  assert.equal(response.status, 400);
  assert.match(await response.text(), /value="Theo Brandt"/);
});

test('a link signs only the version that its page showed', async () => {
  const { job, path, url } = await createSentChangeOrder();
  await owner.api.patch(path, { ...TEN_SHEETS, version: 1 });
  await owner.api.post(`${path}/send`);
  assert.equal((await submitForm(`${url}/sign`, SIGNATURE_FORM)).status, 409);
  assert.equal(await getContractTotal(job), '9840.00');
});

test('an edit is hidden from the customer until it is sent', async () => {
  const { path, url } = await createSentChangeOrder();
  await owner.api.patch(path, { title: 'Unsent title', version: 1 });
  const html = await (await fetch(url)).text();
  assert.match(html, /updating this change order/);
  assert.doesNotMatch(html, /Unsent title/);
});

test('a decline keeps its reason', async () => {
  const { path, url } = await createSentChangeOrder();
  await submitForm(`${url}/decline`, { version: 1, reason: 'Too much' });
  const { status, declineReason } = await owner.api.get(path);
  assert.deepEqual([status, declineReason], ['declined', 'Too much']);
});

test('a cancelled job’s change order cannot be signed by link', async () => {
  const { job, url } = await createSentChangeOrder();
  await owner.api.post(`/jobs/${job.id}/cancel`, { reason: 'House sold' });
  assert.equal((await submitForm(`${url}/sign`, SIGNATURE_FORM)).status, 409);
});

test('a signature that syncs after an edit keeps the content that was signed', async () => {
  const { job, changeOrder, path } = await createSentChangeOrder();
  await owner.api.patch(path, { ...TEN_SHEETS, version: 1 });
  await signChangeOrder(owner, changeOrder, { content: changeOrder });
  assert.equal(await getContractTotal(job), '10180.00');
});

test('a signature whose draft never arrived still changes the contract', async () => {
  const job = await createJob(owner);
  await signChangeOrder(
    owner,
    { id: randomUUID() },
    {
      jobId: job.id,
      content: { title: 'Rotten decking', lineItems: [DECKING_ITEM] },
    },
  );
  assert.equal(await getContractTotal(job), '10180.00');
});

test('a change order whose rounded lines exceed its subtotal shows the cent', async () => {
  const { id } = await createChangeOrder(owner, await createJob(owner), {
    lineItems: [
      { description: 'Fascia', qty: '2.5', unitPrice: '85.55' },
      { description: 'Flashing', qty: '10.5', unitPrice: '3.33' },
    ],
  });
  assert.match(
    await readPdfText(await owner.api.get(`/change-orders/${id}/pdf`)),
    /Rounding\s*[-−]\$0\.01/,
  );
});

test('a withdrawn change order takes only a signature given before the withdrawal', async () => {
  const { changeOrder, path } = await createSentChangeOrder();
  await owner.api.post(`${path}/withdraw`);
  await assert.rejects(signChangeOrder(owner, changeOrder), /409/);
  const signedAt = addMilliseconds(new Date(), -HOUR_MS);
  const { status } = await signChangeOrder(owner, changeOrder, { signedAt });
  assert.equal(status, 'signed');
});

test('a signed change order cannot be edited or withdrawn', async () => {
  const { id } = await addSignedChange(owner, await createJob(owner), '200');
  const path = `/change-orders/${id}`;
  await assert.rejects(
    owner.api.patch(path, { ...TEN_SHEETS, version: 1 }),
    /already signed/,
  );
  await assert.rejects(owner.api.post(`${path}/withdraw`), /already signed/);
});

test('credits cannot take the contract below zero', async () => {
  const job = await createJob(owner);
  const unsignedCredit = await createChangeOrder(owner, job, {
    lineItems: [{ description: 'Garage left out', qty: 1, unitPrice: '-5000' }],
  });
  await addSignedChange(owner, job, '-5000');
  await assert.rejects(
    signChangeOrder(owner, unsignedCredit),
    /more than the \$4,840\.00 contract/,
  );
});

test('a member cannot reach the change orders of another’s job', async () => {
  const member = await createMember(server, owner);
  const { job, changeOrder, path } = await createSentChangeOrder();
  await assert.rejects(member.api.get(`${path}/pdf`), /404/);
  await assert.rejects(signChangeOrder(member, changeOrder), /404/);
  await assert.rejects(createChangeOrder(member, job), /404/);
});

test('a customer link does not open another lead’s change order', async () => {
  const { path } = await createSentChangeOrder();
  const otherJob = await createJob(owner);
  const pageUrl = await createCustomerLink(owner, otherJob.leadId);
  assert.equal((await fetch(pageUrl + path)).status, 404);
});

test('the page serves only the change order’s own photos', async () => {
  const job = await createJob(owner);
  const fields = { leadId: job.leadId, purpose: 'change_order' };
  const attached = await uploadPhoto(owner, fields);
  const unattached = await uploadPhoto(owner, fields);
  const { id } = await createChangeOrder(owner, job, {
    photoIds: [attached.id],
  });
  const { url } = await owner.api.post(`/change-orders/${id}/send`);
  const fetchPhoto = photo => fetch(`${url}/photos/${photo.id}/thumbnail`);
  assert.equal((await fetchPhoto(attached)).status, 200);
  assert.equal((await fetchPhoto(unattached)).status, 404);
});

test('the PDF holds the items, contract totals, photo and signature', async () => {
  const job = await createJob(owner);
  const photo = await uploadPhoto(owner, {
    leadId: job.leadId,
    purpose: 'change_order',
  });
  const { id } = await signChangeOrder(
    owner,
    await createChangeOrder(owner, job, { photoIds: [photo.id] }),
  );
  await addSignedChange(owner, job, '999');
  const pdf = await owner.api.get(`/change-orders/${id}/pdf`);
  assert.match(
    await readPdfText(pdf),
    /4 sheets × \$85\.00.*before \$9,840\.00.*\$10,180\.00.*Signed by Theo Brandt/,
  );
  assert.equal(countPdfImages(pdf), 1);
});

test('the customer is mailed the signed PDF, which stays the same afterwards', async () => {
  const job = await createJob(owner);
  const { id } = await addSignedChange(owner, job, '200');
  const mail = await server.waitForMail(job.customerEmail, /signed copy of CO/);
  await owner.api.patch(`/customers/${job.customerId}`, { name: 'New Owner' });
  assert.ok(
    mail.attachments[0].content.equals(
      await owner.api.get(`/change-orders/${id}/pdf`),
    ),
  );
});

test('a change order made offline is drafted before it is signed on the timeline', async () => {
  const job = await createJob(owner);
  const signedAt = addMilliseconds(job.createdAt, -HOUR_MS);
  const changeOrder = await createChangeOrder(owner, job, {
    at: addMilliseconds(signedAt, -HOUR_MS),
  });
  await signChangeOrder(owner, changeOrder, { signedAt });
  const { items } = await owner.api.get(`/jobs/${job.id}/activity`);
  assert.deepEqual(items.map(({ kind }) => kind).slice(-2), [
    'change_order_signed',
    'change_order_drafted',
  ]);
});
