import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { formatMoney } from '../../domain/numbers.js';
import { DAY_MS, toLocalDate } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead, listNotificationTitles } from '../support/leads.js';
import { listMessages } from '../support/messages.js';
import { readPdfText } from '../support/pdf.js';
import { uploadPhoto, uploadSharedPhoto } from '../support/photos.js';
import {
  acceptQuote,
  createQuote,
  createSentQuote,
  editQuote,
  getQuote,
  PROPOSAL,
  sendQuote,
} from '../support/quotes.js';
import { sampleQuoteInputs } from '../support/randomQuotes.js';
import { startTestServer } from '../support/testServer.js';

let server;
let owner;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.reset();
  owner = await createOwner(server);
});
after(() => server.close());

const listItems = async path => (await owner.api.get(path)).items;
const readPage = async quote => (await fetch(quote.pageUrl)).text();
const getTomorrow = () =>
  toLocalDate(Date.now() + DAY_MS, owner.company.timeZone);

const submitForm = (quote, action, fields) =>
  fetch(`${quote.pageUrl}/${action}`, {
    method: 'POST',
    body: new URLSearchParams({ revision: quote.revision, ...fields }),
  });

const signByLink = (quote, overrides) =>
  submitForm(quote, 'signature', {
    total: quote.total,
    signerName: 'Thảo Nguyễn',
    consent: 'on',
    ...overrides,
  });

const getSignaturePath = quote =>
  `/quotes/${quote.id}/signatures/${quote.signatures[0].id}`;

const signInPerson = (quote, overrides, witness = owner) =>
  witness.api.post(`/quotes/${quote.id}/signatures`, {
    content: quote,
    signerName: 'Theo Brandt',
    strokes: [[40, 200, 120, 80, 220, 190]],
    consent: true,
    ...overrides,
  });

const assertRefused = async (response, expectedStatus) => {
  assert.equal(response.status, expectedStatus);
  assert.deepEqual(await listItems('/jobs'), []);
};

describe('the customer’s page', () => {
  test('the list, the page and the PDF agree to the cent on random quotes', async () => {
    for (const input of sampleQuoteInputs(6, 7)) {
      const quote = await createSentQuote(owner, input);
      const [listedQuote] = await listItems('/quotes');
      const total = formatMoney(listedQuote.total);
      const pdfText = await readPdfText(
        await owner.api.get(`/quotes/${quote.id}/pdf`),
      );
      assert.ok((await readPage(quote)).includes(`Total</dt><dd>${total}<`));
      assert.ok(pdfText.includes(`Total ${total}`));
    }
  });

  test('shows the sent revision while the next one is a draft', async () => {
    const quote = await createSentQuote(owner);
    await editQuote(owner, quote, { discount: 840 });
    const html = await readPage(quote);
    assert.match(html, /\$9,840\.00/);
    assert.doesNotMatch(html, /\$9,000\.00/);
  });

  test('serves neither a draft nor another lead’s quote', async () => {
    const quote = await createSentQuote(owner);
    const hiddenQuotes = [
      await createQuote(owner, { leadId: quote.leadId }),
      await createSentQuote(owner),
    ];
    for (const { id } of hiddenQuotes) {
      const url = quote.pageUrl.replace(quote.id, id);
      assert.equal((await fetch(url)).status, 404);
      assert.equal((await fetch(`${url}/pdf`)).status, 404);
    }
  });

  test('serves only the photos that were sent', async () => {
    const { id: leadId } = await createLead(owner);
    const sharedPhoto = await uploadSharedPhoto(owner, { leadId });
    const teamPhoto = await uploadPhoto(owner, { leadId });
    const { pageUrl } = await createSentQuote(owner, { leadId });
    const fetchPhoto = ({ id }) => fetch(`${pageUrl}/photos/${id}/print`);
    assert.equal((await fetchPhoto(sharedPhoto)).status, 200);
    assert.equal((await fetchPhoto(teamPhoto)).status, 404);
  });

  test('keeps typed markup as text', async () => {
    const quote = await createSentQuote(owner, { notes: '<b>Tear-off</b>' });
    assert.match(await readPage(quote), /&lt;b&gt;Tear-off/);
  });

  test('a GET with a filled-in form accepts nothing', async () => {
    const quote = await createSentQuote(owner);
    await fetch(
      `${quote.pageUrl}/signature?revision=1&total=9840.00&signerName=A&consent=on`,
    );
    assert.equal((await getQuote(owner, quote)).status, 'sent');
  });

  test('declining stores the reason and notifies staff', async () => {
    const quote = await createSentQuote(owner);
    await submitForm(quote, 'decline', { reason: 'Too high' });
    const [notification] = await listItems('/notifications');
    assert.equal((await getQuote(owner, quote)).declineReason, 'Too high');
    assert.equal(notification.title, 'Theo Brandt declined Q-0001');
  });

  test('a question arrives in the lead’s thread', async () => {
    const quote = await createSentQuote(owner);
    await submitForm(quote, 'question', { question: 'Are gutters included?' });
    const [message] = await listMessages(owner, quote.leadId);
    assert.equal(message.body, 'About quote Q-0001: Are gutters included?');
  });
});

describe('signing by link', () => {
  test('creates one job for what was chosen, even when submitted twice', async () => {
    const quote = await createSentQuote(owner, PROPOSAL);
    const choice = { tier: 'good', optionalIndexes: 0, total: '8990.00' };
    await Promise.all([signByLink(quote, choice), signByLink(quote, choice)]);
    const jobs = await listItems('/jobs');
    assert.deepEqual(
      jobs.map(job => [job.contractTotal, job.scope.tier]),
      [['8990.00', 'good']],
    );
  });

  test('notifies staff', async () => {
    await signByLink(await createSentQuote(owner));
    const [notification] = await listItems('/notifications');
    assert.equal(notification.title, 'Thảo Nguyễn signed Q-0001');
  });

  test('mails the signed copy, which a new letterhead does not change', async () => {
    const lead = await createLead(owner);
    const quote = await createSentQuote(owner, { leadId: lead.id });
    await signByLink(quote);
    const { attachments } = await server.waitForMail(lead.email, /signed copy/);
    await owner.api.patch('/company', { name: 'Renamed Roofing' });
    const pdf = await owner.api.get(`/quotes/${quote.id}/pdf`);
    assert.ok(pdf.equals(attachments[0].content));
    assert.match(await readPdfText(pdf), /Thảo Nguyễn/);
  });

  test('refuses a tampered total', async () => {
    const quote = await createSentQuote(owner, PROPOSAL);
    await assertRefused(
      await signByLink(quote, { tier: 'best', total: '8610.00' }),
      409,
    );
  });

  test('refuses an old revision, even at the same price', async () => {
    const quote = await createSentQuote(owner);
    await editQuote(owner, quote, { notes: 'Excludes the garage.' });
    await sendQuote(owner, quote);
    await assertRefused(await signByLink(quote), 409);
  });

  test('refuses an expired quote, whatever time the form claims', async () => {
    const quote = await createSentQuote(owner, { validUntil: getTomorrow() });
    server.clock.advance(3 * DAY_MS);
    await assertRefused(
      await signByLink(quote, { signedAt: quote.sentAt }),
      409,
    );
  });

  test('refuses a signature without consent and keeps the typed name', async () => {
    const response = await signByLink(await createSentQuote(owner), {
      consent: '',
    });
    await assertRefused(response, 400);
    assert.match(await response.text(), /value="Thảo Nguyễn"/);
  });

  test('refuses an alternative that was being edited when another quote was accepted', async () => {
    const alternative = await createSentQuote(owner);
    await editQuote(owner, alternative, { discount: 100 });
    await acceptQuote(
      owner,
      await createQuote(owner, { leadId: alternative.leadId }),
    );
    assert.equal((await signByLink(alternative)).status, 409);
  });

  test('accepts the sent revision and keeps unsent edits as a new draft', async () => {
    const quote = await createSentQuote(owner);
    await editQuote(owner, quote, { discount: 840 });
    await signByLink(quote);
    assert.deepEqual(
      (await listItems('/quotes')).map(({ status, total }) => [status, total]),
      [
        ['draft', '9000.00'],
        ['accepted', '9840.00'],
      ],
    );
  });
});

describe('signing in person', () => {
  const signAfterEdit = async () => {
    const quote = await createQuote(owner);
    await editQuote(owner, quote, { pricePerSquare: 450 });
    return signInPerson(quote);
  };

  test('keeps the terms and photo captions that were shown', async () => {
    await owner.api.patch('/pricing', { terms: 'Due on completion.' });
    const quote = await createQuote(owner);
    const photo = await uploadSharedPhoto(owner, {
      leadId: quote.leadId,
      caption: 'Hail',
    });
    await owner.api.patch('/pricing', { terms: 'Due in advance.' });
    await owner.api.patch(`/photos/${photo.id}`, { caption: 'Wind' });
    const signedQuote = await signInPerson({ ...quote, photos: [photo] });
    const { content } = await owner.api.get(getSignaturePath(signedQuote));
    assert.deepEqual(
      [content.terms, content.photos[0].caption],
      ['Due on completion.', 'Hail'],
    );
  });

  test('is judged by when it was signed, not by when it synced', async () => {
    const quote = await createQuote(owner, { validUntil: getTomorrow() });
    server.clock.advance(3 * DAY_MS);
    await server.worker.runTask('expireQuotes');
    await assert.rejects(signInPerson(quote), /quote_expired/);
    const signedQuote = await signInPerson(quote, {
      signedAt: quote.createdAt,
    });
    assert.equal(signedQuote.acceptedAt, quote.createdAt);
  });

  test('a replayed id stores one signature', async () => {
    const quote = await createQuote(owner);
    const id = randomUUID();
    await signInPerson(quote, { id });
    assert.equal((await signInPerson(quote, { id })).signatures.length, 1);
  });

  test('a signature on content that changed meanwhile is kept and sells nothing', async () => {
    const { signatures } = await signAfterEdit();
    assert.deepEqual(
      [signatures[0].state, signatures[0].total],
      ['conflict', '9840.00'],
    );
    assert.deepEqual(await listItems('/jobs'), []);
  });

  test('using the signed version sells at the signed price', async () => {
    await owner.api.post(`${getSignaturePath(await signAfterEdit())}/accept`);
    const [job] = await listItems('/jobs');
    assert.equal(job.contractTotal, '9840.00');
  });

  test('a signature that is set aside keeps its signed copy', async () => {
    const path = getSignaturePath(await signAfterEdit());
    assert.equal((await owner.api.post(`${path}/dismiss`)).status, 'draft');
    assert.match(
      await readPdfText(await owner.api.get(`${path}/pdf`)),
      /Total \$9,840\.00/,
    );
  });

  test('attaches to a quote that was marked accepted with the same choices', async () => {
    const quote = await createQuote(owner, PROPOSAL);
    await acceptQuote(owner, quote, { tier: 'best' });
    const { signatures } = await signInPerson(quote, { tier: 'best' });
    assert.equal(signatures[0].state, 'accepted');
  });

  test('never changes a quote that was accepted with other choices', async () => {
    const quote = await createQuote(owner, PROPOSAL);
    await acceptQuote(owner, quote, { tier: 'good' });
    const signedQuote = await signInPerson(quote, { tier: 'best' });
    assert.equal(signedQuote.total, '8610.00');
    await assert.rejects(
      owner.api.post(`${getSignaturePath(signedQuote)}/accept`),
      /quote_accepted/,
    );
  });

  test('conflicts when the lead was won with another quote meanwhile', async () => {
    const quote = await createQuote(owner);
    await acceptQuote(
      owner,
      await createQuote(owner, { leadId: quote.leadId }),
    );
    const { signatures } = await signInPerson(quote, { expectsOpenLead: true });
    assert.equal(signatures[0].conflictReason, 'lead_won');
  });
});

describe('a signature that arrives after its lead was reassigned', () => {
  let member;

  beforeEach(async () => {
    member = await createMember(server, owner);
  });

  const createReassignedQuote = async (assigneeId = member.user.id) => {
    const { id: leadId } = await createLead(owner, { assigneeId });
    await owner.api.patch(`/leads/${leadId}`, { assigneeId: owner.user.id });
    return createQuote(owner, { leadId });
  };

  test('is kept for the new assignee to decide on', async () => {
    const quote = await createReassignedQuote();
    await signInPerson(quote, {}, member);
    const { status, signatures } = await getQuote(owner, quote);
    assert.deepEqual(
      [status, signatures[0].conflictReason],
      ['draft', 'reassigned'],
    );
  });

  test('returns nothing of the quote', async () => {
    const quote = await createReassignedQuote(null);
    assert.deepEqual(await signInPerson(quote, {}, member), {});
  });

  test('is confirmed to the member who took it', async () => {
    await signInPerson(await createReassignedQuote(), {}, member);
    assert.deepEqual(await listNotificationTitles(member), [
      'Theo Brandt’s signature is saved',
    ]);
  });

  test('counts as that member’s sale once it is used', async () => {
    const quote = await createReassignedQuote();
    await signInPerson(quote, {}, member);
    await owner.api.post(
      `${getSignaturePath(await getQuote(owner, quote))}/accept`,
    );
    assert.equal(
      (await member.api.get(`/jobs/${quote.id}`)).soldById,
      member.user.id,
    );
  });

  test('is refused from a member who never saw the lead, whichever lead they name', async () => {
    const colleague = await createMember(server, owner);
    const quote = await createReassignedQuote(colleague.user.id);
    const { id: leadId } = await createLead(member);
    await assert.rejects(signInPerson(quote, { leadId }, member), /404/);
  });
});
