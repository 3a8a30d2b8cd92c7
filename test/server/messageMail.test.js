import assert from 'node:assert/strict';
import { after, before, beforeEach, it } from 'node:test';
import sql from 'sql-template-tag';
import { BOUNCING_DOMAIN } from '../../dev/server/mailCatcher.js';
import {
  createOwner,
  generateEmail,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import {
  listMessages,
  listNotifiedUserIds,
  sendMessage,
} from '../support/messages.js';
import { extractLink, startTestServer } from '../support/testServer.js';

const MAILS_PER_HOUR = 2;
const MAX_DELIVERY_ATTEMPTS = 8;

let server;
let owner;
let lead;

before(async () => {
  server = await startTestServer({
    config: { rateLimits: { mailsPerCompany: MAILS_PER_HOUR } },
  });
});
beforeEach(async () => {
  owner = await createOwner(server);
  lead = await createLead(owner);
});
after(() => server.close());

const setLeadEmail = email => owner.api.patch(`/leads/${lead.id}`, { email });

/** Skips any retry delay, runs the queue, and resolves to the thread's latest message. */
const attemptDelivery = async () => {
  await server.db.execute(sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > 0), run_at => now())`);
  await server.worker.runQueuedTasks();
  const [message] = await listMessages(owner, lead.id);
  return message;
};

const failSmtp = (context, times) =>
  context.mock.method(
    server.app.services.mailer,
    'sendMail',
    () => Promise.reject(new Error('connect ECONNREFUSED')),
    { times },
  );

it('mails from the company’s name, with Reply-To the sender', async () => {
  await sendMessage(owner, lead.id);
  const mail = await server.waitForMail(lead.email);
  assert.equal(mail.from.value[0].name, 'Reyes Roofing');
  assert.equal(mail.replyTo.value[0].address, owner.user.email);
});

it('is pending until the mail server takes the mail', async () => {
  const message = await sendMessage(owner, lead.id);
  assert.equal(message.deliveryState, 'pending');
  assert.equal((await attemptDelivery()).deliveryState, 'sent');
});

it('keeps markup and line breaks as text in the body and the headers', async () => {
  const sender = await createOwner(server, {
    name: 'Dana <x@example.com>\r\nBcc: x@example.com',
    companyName: '<b>Roofs</b>\r\nX-Injected: yes',
  });
  const { id, email } = await createLead(sender);
  await sendMessage(sender, id, { body: '<script>alert(1)</script>' });
  const mail = await server.waitForMail(email);
  assert.ok(!mail.headers.has('bcc') && !mail.headers.has('x-injected'));
  assert.deepEqual(
    mail.replyTo.value.map(({ address }) => address),
    [sender.user.email],
  );
  assert.doesNotMatch(mail.html, /<script|<b>/);
  assert.match(mail.text, /<script>alert\(1\)<\/script>/);
});

it('writes a message’s line breaks as <br> elements', async () => {
  await sendMessage(owner, lead.id, { body: 'Charcoal\nSlate' });
  assert.match(
    (await server.waitForMail(lead.email)).html,
    /Charcoal<br>Slate/,
  );
});

it('links to the conversation on the customer’s page', async () => {
  await sendMessage(owner, lead.id);
  assert.match(extractLink(await server.waitForMail(lead.email)), /#messages$/);
});

it('never mails a Team-only note, even on retry', async () => {
  const note = await sendMessage(owner, lead.id, { internal: true });
  await owner.api.post(`/messages/${note.id}/retry`);
  await attemptDelivery();
  assert.deepEqual(server.listMailTo(lead.email), []);
});

it('does not report a message to a phone-only customer as mailed', async () => {
  await setLeadEmail(null);
  assert.equal((await sendMessage(owner, lead.id)).isMailed, false);
});

it('shows a refused mail as failed and tells its sender', async () => {
  await setLeadEmail(`theo@${BOUNCING_DOMAIN}`);
  await sendMessage(owner, lead.id);
  assert.equal((await attemptDelivery()).failureReason, 'refused');
  assert.ok((await owner.api.get(`/threads/${lead.id}`)).hasFailedMail);
  assert.deepEqual(
    await listNotifiedUserIds(server, lead.id, 'message_failed'),
    new Set([owner.user.id]),
  );
});

it('mails a failed message once to the corrected address, even when Retry is tapped twice', async () => {
  await setLeadEmail(`theo@${BOUNCING_DOMAIN}`);
  const { id } = await sendMessage(owner, lead.id);
  await attemptDelivery();
  await setLeadEmail(lead.email);
  await Promise.all([
    owner.api.post(`/messages/${id}/retry`),
    owner.api.post(`/messages/${id}/retry`),
  ]);
  assert.equal((await attemptDelivery()).deliveryState, 'sent');
  assert.equal(server.listMailTo(lead.email).length, 1);
});

it('retries by itself after a temporary failure', async context => {
  await attemptDelivery();
  failSmtp(context, 1);
  await sendMessage(owner, lead.id);
  assert.equal((await attemptDelivery()).deliveryState, 'pending');
  assert.equal((await attemptDelivery()).deliveryState, 'sent');
});

it('gives up after the last attempt', async context => {
  await attemptDelivery();
  failSmtp(context, MAX_DELIVERY_ATTEMPTS);
  await sendMessage(owner, lead.id);
  for (let attempt = 1; attempt < MAX_DELIVERY_ATTEMPTS; attempt += 1) {
    await attemptDelivery();
  }
  assert.equal((await attemptDelivery()).failureReason, 'unreachable');
});

it('stops queued mail to an address that is then corrected', async () => {
  await sendMessage(owner, lead.id);
  await setLeadEmail(generateEmail());
  assert.equal((await attemptDelivery()).failureReason, 'contact_changed');
  assert.deepEqual(server.listMailTo(lead.email), []);
});

it('stops queued mail when the company asks for deletion', async () => {
  await sendMessage(owner, lead.id);
  await owner.api.post('/deletion-request', { password: TEST_PASSWORD });
  await server.worker.runQueuedTasks();
  assert.deepEqual(server.listMailTo(lead.email), []);
});

it('fails mail past the company’s hourly limit', async () => {
  for (let count = 0; count <= MAILS_PER_HOUR; count += 1) {
    await sendMessage(owner, lead.id);
  }
  assert.equal((await attemptDelivery()).failureReason, 'limit_reached');
  assert.equal(server.listMailTo(lead.email).length, MAILS_PER_HOUR);
});
