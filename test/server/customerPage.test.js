import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import range from 'lodash-es/range.js';
import { DAY_MS } from '../../domain/time.js';
import {
  createOwner,
  generateEmail,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { buildTimeRange, createAppointment } from '../support/appointments.js';
import { issueInvoice } from '../support/jobs.js';
import { createLead } from '../support/leads.js';
import {
  createCustomerLink,
  listMessages,
  replyAsCustomer,
  sendMessage,
} from '../support/messages.js';
import {
  createJpeg,
  uploadPhoto,
  uploadSharedPhoto,
} from '../support/photos.js';
import {
  acceptQuote,
  createJob,
  createQuote,
  sendQuote,
} from '../support/quotes.js';
import { extractLink, startTestServer } from '../support/testServer.js';

let server;
let owner;
let lead;
let pageUrl;

before(async () => {
  server = await startTestServer();
  owner = await createOwner(server);
});
beforeEach(async () => {
  server.clock.reset();
  lead = await createLead(owner);
  pageUrl = await createCustomerLink(owner, lead.id);
});
after(() => server.close());

const fetchText = async (url = pageUrl) => (await fetch(url)).text();
const fetchStatus = async (url = pageUrl) => (await fetch(url)).status;
const fetchPhotoStatus = photo =>
  fetchStatus(`${pageUrl}/photos/${photo.id}/full`);
const uploadMessagePhoto = (leadId = lead.id) =>
  uploadPhoto(owner, { leadId, purpose: 'message' });
const updateLead = changes => owner.api.patch(`/leads/${lead.id}`, changes);

describe('content', () => {
  it('shows no Team-only note, and serves none of its photos', async () => {
    const photo = await uploadMessagePhoto();
    await sendMessage(owner, lead.id, { body: 'See you Monday' });
    await sendMessage(owner, lead.id, {
      body: 'Slow payer',
      photoIds: [photo.id],
      internal: true,
    });
    const html = await fetchText();
    assert.match(html, /See you Monday/);
    assert.doesNotMatch(html, new RegExp(`Slow payer|Team.only|${photo.id}`));
    assert.equal(await fetchPhotoStatus(photo), 404);
  });

  it('serves the photos of its own conversation and of no other', async () => {
    const otherLead = await createLead(owner);
    const photo = await uploadMessagePhoto();
    const otherPhoto = await uploadMessagePhoto(otherLead.id);
    await sendMessage(owner, lead.id, { photoIds: [photo.id] });
    await sendMessage(owner, otherLead.id, { photoIds: [otherPhoto.id] });
    assert.equal(await fetchPhotoStatus(photo), 200);
    assert.equal(await fetchPhotoStatus(otherPhoto), 404);
  });

  it('serves only the site photos that were chosen for the customer', async () => {
    const chosenPhoto = await uploadSharedPhoto(owner, { leadId: lead.id });
    const otherPhoto = await uploadPhoto(owner, { leadId: lead.id });
    assert.ok((await fetchText(`${pageUrl}/photos`)).includes(chosenPhoto.id));
    assert.equal(await fetchPhotoStatus(chosenPhoto), 200);
    assert.equal(await fetchPhotoStatus(otherPhoto), 404);
  });

  it('keeps markup in names and messages as text', async () => {
    await updateLead({ name: '<script>Theo', address: '<script>Elm St' });
    await sendMessage(owner, lead.id, { body: '<script>from staff' });
    await replyAsCustomer(pageUrl, { body: '<script>from customer' });
    const html = await fetchText();
    assert.doesNotMatch(html, /<script/);
    assert.equal(html.match(/&lt;script&gt;/g).length, 4);
  });

  it('shows the next visit in the company’s time zone, without its notes', async () => {
    await createAppointment(owner, {
      leadId: lead.id,
      notes: 'Dog bites',
      ...buildTimeRange('09:00', '10:00', '2040-03-15'),
    });
    const html = await fetchText();
    assert.match(html, /Thu, Mar 15 at 9:00 AM CDT/);
    assert.doesNotMatch(html, /Dog bites/);
  });

  it('lists a sent quote and no draft', async () => {
    const draft = await createQuote(owner, { leadId: lead.id });
    const quote = await createQuote(owner, { leadId: lead.id });
    await sendQuote(owner, quote);
    const html = await fetchText();
    assert.ok(html.includes(`Quote ${quote.number}`));
    assert.ok(!html.includes(draft.number));
  });

  it('shows the job’s status', async () => {
    await createJob(owner, { leadId: lead.id });
    assert.match(await fetchText(), /aria-current="step">Approved/);
  });

  it('lists an invoice', async () => {
    const job = await createJob(owner, { leadId: lead.id });
    await issueInvoice(owner, job, '2500');
    assert.match(await fetchText(), /\/invoices\/[^]*\$2,500\.00/);
  });

  it('shows nothing of the same customer’s other lead', async () => {
    await owner.api.post(`/leads/${lead.id}/convert`);
    const { customerId } = await owner.api.get(`/leads/${lead.id}`);
    const { id: leadId } = await createLead(owner, { customerId });
    const quote = await createQuote(owner, { leadId });
    await sendQuote(owner, quote);
    await acceptQuote(owner, quote);
    await createAppointment(owner, { leadId });
    assert.doesNotMatch(await fetchText(), /9,840|Next visit|Your job/);
    assert.equal(await fetchStatus(`${pageUrl}/quotes/${quote.id}`), 404);
  });

  it('stays under 50 KB a page, and reaches every message by paging', async () => {
    const messageCount = 25;
    for (const index of range(messageCount)) {
      const body = `Part ${index}:`.padEnd(2000, '"');
      await sendMessage(owner, lead.id, { body });
    }
    const stylesheets =
      (await fetchText(`${server.url}/static/site.css`)) +
      (await fetchText(`${server.url}/static/customer.css`));
    const shownIndexes = [];
    let query = '';
    while (query !== undefined) {
      const html = await fetchText(pageUrl + query);
      assert.ok(Buffer.byteLength(html + stylesheets) < 50000);
      shownIndexes.unshift(...html.match(/(?<=Part )\d+/g).map(Number));
      query = html.match(/\?before=\d+/)?.[0];
    }
    assert.deepEqual(shownIndexes, range(messageCount));
  });
});

describe('replies', () => {
  it('keeps the text and saves nothing when a file is not a picture', async () => {
    const response = await replyAsCustomer(pageUrl, {
      body: 'Here is the leak',
      photos: [await createJpeg(), Buffer.from('%PDF-1.7')],
    });
    assert.equal(response.status, 400);
    assert.match(await response.text(), />Here is the leak<\/textarea>/);
    assert.deepEqual(await listMessages(owner, lead.id), []);
  });

  it('keeps the text when there are six photos', async () => {
    const photos = Array(6).fill(await createJpeg({ width: 8, height: 8 }));
    const response = await replyAsCustomer(pageUrl, { body: 'Hail', photos });
    assert.match(await response.text(), /up to 5 photos[^]*>Hail<\/textarea>/);
  });

  it('keeps the text of the 41st reply in an hour', async () => {
    await Promise.all(
      range(40).map(() => replyAsCustomer(pageUrl, { body: 'Hi' })),
    );
    const response = await replyAsCustomer(pageUrl, { body: 'One more' });
    assert.equal(response.status, 429);
    assert.match(await response.text(), />One more<\/textarea>/);
  });

  it('shows the text back when the link expired while it was typed', async () => {
    server.clock.advance(91 * DAY_MS);
    const response = await replyAsCustomer(pageUrl, { body: 'Still dripping' });
    assert.equal(response.status, 410);
    assert.match(await response.text(), />Still dripping<\/textarea>/);
  });

  it('counts a submitted line break as one character', async () => {
    await replyAsCustomer(pageUrl, { body: `${'a\r\n'.repeat(999)}aa` });
    const [message] = await listMessages(owner, lead.id);
    assert.equal(message.body.length, 2000);
  });

  it('saves a double-tapped form once', async () => {
    const form = { formId: 'first', body: 'Yes' };
    await Promise.all(range(2).map(() => replyAsCustomer(pageUrl, form)));
    assert.equal((await listMessages(owner, lead.id)).length, 1);
  });

  it('saves new text from a form that was already used', async () => {
    await replyAsCustomer(pageUrl, { formId: 'first', body: 'Yes' });
    await replyAsCustomer(pageUrl, { formId: 'first', body: 'No, sorry' });
    assert.equal((await listMessages(owner, lead.id)).length, 2);
  });
});

describe('links', () => {
  for (const changes of [
    { email: generateEmail() },
    { phone: '(512) 555-0199' },
    { phone: null },
  ]) {
    const [[field, value]] = Object.entries(changes);
    it(`are revoked when the ${field} is ${value ? 'corrected' : 'removed'}`, async () => {
      await updateLead(changes);
      assert.equal(await fetchStatus(), 404);
    });
  }

  it('are revoked when the e-mail is corrected on the lead’s customer', async () => {
    await owner.api.post(`/leads/${lead.id}/convert`);
    const { customerId } = await owner.api.get(`/leads/${lead.id}`);
    const email = generateEmail();
    await owner.api.patch(`/customers/${customerId}`, { email });
    assert.equal(await fetchStatus(), 404);
    assert.equal((await owner.api.get(`/threads/${lead.id}`)).email, email);
  });

  it('keep working when a blank e-mail is filled in', async () => {
    await updateLead({ email: null });
    const textedUrl = await createCustomerLink(owner, lead.id);
    await updateLead({ email: generateEmail(), name: 'Theodore Brandt' });
    assert.equal(await fetchStatus(textedUrl), 200);
  });

  for (const suffix of ['/', '/quot', '/messages']) {
    it(`lead to the customer’s page when they end in ${suffix}`, async () => {
      assert.equal((await fetch(pageUrl + suffix)).url, pageUrl);
    });
  }

  it('can be revoked by staff', async () => {
    await owner.api.delete(`/threads/${lead.id}/links`);
    assert.equal(await fetchStatus(), 404);
  });

  it('stop when the company asks for deletion', async () => {
    const leavingOwner = await createOwner(server);
    const { id } = await createLead(leavingOwner);
    const url = await createCustomerLink(leavingOwner, id);
    await leavingOwner.api.post('/deletion-request', {
      password: TEST_PASSWORD,
    });
    assert.equal(await fetchStatus(url), 404);
  });

  it('show nothing of the customer once expired', async () => {
    server.clock.advance(91 * DAY_MS);
    const response = await fetch(pageUrl);
    assert.equal(response.status, 410);
    assert.doesNotMatch(await response.text(), /Theo|Quarry|@example/);
  });

  it('mail nothing on GET or HEAD', async () => {
    server.clock.advance(91 * DAY_MS);
    for (const method of ['GET', 'HEAD']) {
      await fetch(pageUrl, { method });
      await fetch(`${pageUrl}/renewal`, { method });
    }
    await server.worker.runQueuedTasks();
    assert.deepEqual(server.listMailTo(lead.email), []);
  });

  it('are renewed by mail to the address on file', async () => {
    server.clock.advance(91 * DAY_MS);
    await fetch(`${pageUrl}/renewal`, { method: 'POST' });
    const mail = await server.waitForMail(lead.email);
    assert.match(await fetchText(extractLink(mail)), /Hi, Theo/);
  });
});
