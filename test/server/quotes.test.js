import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import range from 'lodash-es/range.js';
import sql from 'sql-template-tag';
import { addDays, toInstant, toLocalDate } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import {
  acceptQuote,
  createQuote,
  createSentQuote,
  editQuote,
  getQuote,
  PROPOSAL,
  sendQuote,
} from '../support/quotes.js';
import { extractLink, startTestServer } from '../support/testServer.js';

const TIME_ZONE = 'America/Chicago';
let server;
let owner;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.reset();
  owner = await createOwner(server, { timeZone: TIME_ZONE });
});
after(() => server.close());

const getDateAfter = dayCount =>
  addDays(toLocalDate(new Date(), TIME_ZONE), dayCount);
const setLocalTime = (date, time) =>
  server.clock.setTime(toInstant(date, time, TIME_ZONE));
const listItems = async path => (await owner.api.get(path)).items;
const listNumbers = async query =>
  (await listItems(`/quotes?${query}`)).map(quote => quote.number);

describe('drafting', () => {
  test('20 parallel saves get Q-0001 to Q-0020', async () => {
    const { id: leadId } = await createLead(owner);
    const quotes = await Promise.all(
      range(20).map(() => createQuote(owner, { leadId })),
    );
    assert.deepEqual(
      quotes.map(quote => quote.number).sort(),
      range(1, 21).map(number => `Q-${String(number).padStart(4, '0')}`),
    );
  });

  test('a replayed id makes one quote', async () => {
    const fields = { id: randomUUID(), leadId: (await createLead(owner)).id };
    await Promise.all([createQuote(owner, fields), createQuote(owner, fields)]);
    assert.deepEqual(await listNumbers(''), ['Q-0001']);
  });

  test('a client cannot set the number, total or status', async () => {
    const { number, total, status } = await createQuote(owner, {
      number: 'Q-9999',
      total: '1.00',
      status: 'accepted',
    });
    assert.deepEqual([number, total, status], ['Q-0001', '9840.00', 'draft']);
  });

  test('an edit recalculates the total and increments the version', async () => {
    const quote = await editQuote(owner, await createQuote(owner), {
      discount: '$1,000',
    });
    assert.deepEqual([quote.total, quote.version], ['8840.00', 2]);
  });

  test('an edit of an older version is refused', async () => {
    const quote = await createQuote(owner);
    await editQuote(owner, quote, { discount: 100 });
    await assert.rejects(
      editQuote(owner, quote, { discount: 200 }),
      /409.*Changed by someone else — reload/,
    );
  });

  test('a repair cannot become a roof without a price per square', async () => {
    const repair = await createQuote(owner, {
      kind: 'repair',
      lineItems: [{ description: 'Pipe boot', qty: 2, unitPrice: 45 }],
    });
    assert.deepEqual([repair.squares, repair.total], ['0.0', '90.00']);
    await assert.rejects(
      editQuote(owner, repair, { footprintSqft: 2000, pitchRise: 6 }),
      /Price per square is required/,
    );
  });

  test('search finds a quote by customer, address or number', async () => {
    await createQuote(owner);
    const lead = await createLead(owner, {
      name: 'José Muñoz',
      address: '6 Sycamore Bend',
      email: null,
    });
    await createQuote(owner, { leadId: lead.id });
    for (const query of ['munoz', 'sycamore', 'Q-0002', 'q2']) {
      assert.deepEqual(await listNumbers(`q=${query}`), ['Q-0002']);
    }
  });

  test('renaming a lead sends its quotes through the feed', async () => {
    const quote = await createQuote(owner);
    const { cursor } = await owner.api.get('/changes');
    await owner.api.patch(`/leads/${quote.leadId}`, { name: 'Thea Brandt' });
    const { changed } = await owner.api.get(`/changes?cursor=${cursor}`);
    assert.equal(changed.quotes[0].customerName, 'Thea Brandt');
  });

  test('a member cannot reach the quotes of a colleague’s lead', async () => {
    const member = await createMember(server, owner);
    const { id: leadId } = await createLead(owner, {
      assigneeId: owner.user.id,
    });
    const quote = await createQuote(owner, { leadId });
    assert.deepEqual((await member.api.get('/quotes')).items, []);
    await assert.rejects(createQuote(member, { leadId }), /404/);
    await assert.rejects(member.api.get(`/quotes/${quote.id}/pdf`), /404/);
    for (const callApi of [getQuote, editQuote, sendQuote, acceptQuote]) {
      await assert.rejects(callApi(member, quote), /404/);
    }
  });
});

describe('pricing', () => {
  const PRICING = {
    pricePerSquareDefault: '410',
    wasteDefaultPct: 15,
    taxPct: '8.25',
    tiers: { best: { pricePerSquare: '520', product: 'Class 4' } },
    terms: 'Due on completion.',
  };
  const NO_PRICES = {
    pricePerSquare: undefined,
    wastePct: undefined,
    taxPct: undefined,
  };

  test('a new quote takes the company defaults and is valid for 30 days', async () => {
    await owner.api.patch('/pricing', PRICING);
    const quote = await createQuote(owner, NO_PRICES);
    assert.deepEqual(
      [quote.pricePerSquare, quote.wastePct, quote.taxPct, quote.validUntil],
      ['410.00', 15, '8.250', getDateAfter(30)],
    );
  });

  test('a tier keeps its price book entry when another tier is saved', async () => {
    await owner.api.patch('/pricing', PRICING);
    await owner.api.patch('/pricing', {
      tiers: { good: { pricePerSquare: 350 } },
    });
    const quote = await createQuote(owner, { ...NO_PRICES, tier: 'best' });
    assert.deepEqual(
      [quote.pricePerSquare, quote.product],
      ['520.00', 'Class 4'],
    );
  });

  test('new defaults and terms change no existing quote', async () => {
    const quote = await createQuote(owner, NO_PRICES);
    await owner.api.patch('/pricing', PRICING);
    assert.deepEqual(await getQuote(owner, quote), quote);
  });

  test('a member cannot change pricing', async () => {
    const member = await createMember(server, owner);
    await assert.rejects(member.api.patch('/pricing', PRICING), /403/);
  });
});

describe('sending', () => {
  test('mails a link to the quote and moves the lead to quoted', async () => {
    const lead = await createLead(owner);
    await sendQuote(owner, await createQuote(owner, { leadId: lead.id }));
    const response = await fetch(
      extractLink(await server.waitForMail(lead.email, /Q-0001/)),
    );
    assert.match(await response.text(), /\$9,840\.00/);
    assert.equal((await owner.api.get(`/leads/${lead.id}`)).status, 'quoted');
  });

  test('only changed content starts a new revision', async () => {
    const quote = await createSentQuote(owner, PROPOSAL);
    assert.equal((await sendQuote(owner, quote)).revision, 1);
    await editQuote(owner, quote, { discount: 100 });
    assert.equal((await sendQuote(owner, quote)).revision, 2);
  });

  test('saving the same line items leaves a quote sent', async () => {
    const quote = await createSentQuote(owner, PROPOSAL);
    assert.equal((await editQuote(owner, quote, PROPOSAL)).status, 'sent');
  });

  test('refuses to send a version that the user has not seen', async () => {
    const quote = await createQuote(owner);
    await editQuote(owner, quote, { discount: 100 });
    await assert.rejects(
      owner.api.post(`/quotes/${quote.id}/send`, { version: 1 }),
      /stale_version/,
    );
  });

  test('reports that nothing was mailed when the lead has no e-mail', async () => {
    const lead = await createLead(owner, { email: null });
    assert.equal(
      (await createSentQuote(owner, { leadId: lead.id })).isMailed,
      false,
    );
  });
});

describe('expiry', () => {
  const validUntil = getDateAfter(1);
  const nextDate = getDateAfter(2);

  test('a quote is acceptable at 23:30 on its last day', async () => {
    const quote = await createSentQuote(owner, { validUntil });
    setLocalTime(validUntil, '23:30');
    await server.worker.runTask('expireQuotes');
    assert.equal((await getQuote(owner, quote)).status, 'sent');
    assert.equal((await acceptQuote(owner, quote)).status, 'accepted');
  });

  test('a quote is expired from midnight, before the task has run', async () => {
    const quote = await createSentQuote(owner, { validUntil });
    setLocalTime(nextDate, '00:00');
    assert.deepEqual(await listNumbers('status=expired'), ['Q-0001']);
    assert.deepEqual(await listNumbers('status=sent'), []);
    await assert.rejects(acceptQuote(owner, quote), /quote_expired/);
  });

  test('the task stores the expiry', async () => {
    const quote = await createSentQuote(owner, { validUntil });
    setLocalTime(nextDate, '00:00');
    await server.worker.runTask('expireQuotes');
    const row = await server.db.queryRow(
      sql`SELECT status FROM quotes WHERE id = ${quote.id}`,
    );
    assert.equal(row.status, 'expired');
  });

  test('an expired quote is sent only with a new date', async () => {
    const quote = await createQuote(owner, { validUntil: getDateAfter(-1) });
    await assert.rejects(sendQuote(owner, quote), /This date has passed/);
    await editQuote(owner, quote, { validUntil });
    assert.equal((await sendQuote(owner, quote)).status, 'sent');
  });

  test('an acceptance that syncs late is judged by when it happened', async () => {
    const quote = await createSentQuote(owner, { validUntil });
    const at = toInstant(validUntil, '17:00', TIME_ZONE);
    setLocalTime(nextDate, '09:00');
    await server.worker.runTask('expireQuotes');
    assert.equal((await acceptQuote(owner, quote, { at })).acceptedAt, at);
  });
});

describe('accepting', () => {
  test('five simultaneous acceptances give one job and one customer', async () => {
    const quote = await createSentQuote(owner);
    await Promise.all(range(5).map(() => acceptQuote(owner, quote)));
    assert.equal((await listItems('/jobs')).length, 1);
    assert.equal((await listItems('/customers')).length, 1);
  });

  test('a lead that was converted first keeps its one customer', async () => {
    const quote = await createQuote(owner);
    await owner.api.post(`/leads/${quote.leadId}/convert`);
    await acceptQuote(owner, quote);
    assert.equal((await listItems('/customers')).length, 1);
  });

  test('the job keeps the site address and the scope that was chosen', async () => {
    const quote = await createQuote(owner, PROPOSAL);
    await acceptQuote(owner, quote, { tier: 'best', optionalIndexes: [0] });
    await owner.api.patch(`/leads/${quote.leadId}`, { address: '1 New St' });
    const [{ address, contractTotal, scope }] = await listItems('/jobs');
    assert.deepEqual(
      [address, contractTotal, scope.product, scope.lineItems.length],
      ['92 Quarry Ridge Rd', '13172.00', 'Class 4 impact shingle', 1],
    );
  });

  test('of two sent alternatives accepted at once, the other expires', async () => {
    const first = await createSentQuote(owner);
    const second = await createSentQuote(owner, { leadId: first.leadId });
    await Promise.allSettled([
      acceptQuote(owner, first),
      acceptQuote(owner, second),
    ]);
    const statuses = (await listItems('/quotes')).map(quote => quote.status);
    assert.deepEqual(statuses.sort(), ['accepted', 'expired']);
  });

  test('a draft accepted offline is refused when the lead was won meanwhile', async () => {
    const { leadId } = await acceptQuote(owner, await createQuote(owner));
    const draft = await createQuote(owner, { leadId });
    await assert.rejects(
      acceptQuote(owner, draft, { expectsOpenLead: true }),
      /lead_won/,
    );
  });

  test('an acceptance of a total that has since changed is refused', async () => {
    const quote = await createQuote(owner);
    await editQuote(owner, quote, { pricePerSquare: 450 });
    await assert.rejects(
      acceptQuote(owner, quote, { total: quote.total }),
      /quote_changed/,
    );
  });

  test('an accepted quote cannot be edited, sent or declined', async () => {
    const quote = await acceptQuote(owner, await createQuote(owner));
    await assert.rejects(
      editQuote(owner, quote, { discount: 1 }),
      /quote_accepted/,
    );
    await assert.rejects(sendQuote(owner, quote), /quote_accepted/);
    await assert.rejects(
      owner.api.post(`/quotes/${quote.id}/decline`),
      /quote_accepted/,
    );
  });

  test('the job counts as sold by the lead’s assignee, whoever wrote the quote', async () => {
    const member = await createMember(server, owner);
    const lead = await createLead(owner, { assigneeId: member.user.id });
    await acceptQuote(member, await createQuote(owner, { leadId: lead.id }));
    assert.equal((await listItems('/jobs'))[0].soldById, member.user.id);
  });

  test('an offline acceptance does not override a later decline', async () => {
    const quote = await createSentQuote(owner);
    await owner.api.post(`/quotes/${quote.id}/decline`);
    await assert.rejects(
      acceptQuote(owner, quote, { at: quote.createdAt }),
      /superseded/,
    );
  });

  test('an offline decline does not close a quote that was sent later', async () => {
    const quote = await createSentQuote(owner);
    await assert.rejects(
      owner.api.post(`/quotes/${quote.id}/decline`, { at: quote.createdAt }),
      /superseded/,
    );
  });

  test('a quote marked declined by mistake can still be accepted', async () => {
    const quote = await createSentQuote(owner);
    await owner.api.post(`/quotes/${quote.id}/decline`);
    assert.equal((await acceptQuote(owner, quote)).status, 'accepted');
  });
});
