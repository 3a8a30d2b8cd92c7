import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues.js';
import { TEXT_LIMITS } from '../../domain/leads.js';
import { createMember, createOwner } from '../support/accounts.js';
import { issueInvoice, saveClaim } from '../support/jobs.js';
import { createLead } from '../support/leads.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const owner = await createOwner(server);
const member = await createMember(server, owner);
const lead = await createLead(owner, {
  name: 'José Muñoz',
  phone: '505.555.0119',
  address: '88 Cañada Rd',
  assigneeId: owner.user.id,
});
const job = await createJob(owner, { leadId: lead.id });
await issueInvoice(owner, job, '1000');
await saveClaim(owner, lead.id, { claimNumber: 'LO-48213' });

const NO_RESULTS = {
  leads: 0,
  customers: 0,
  quotes: 0,
  jobs: 0,
  insuranceClaims: 0,
};

const countResults = async (account, query) =>
  mapValues(
    (await account.api.get(`/search?q=${encodeURIComponent(query)}`)).results,
    'length',
  );

for (const query of [
  'jose munoz',
  'MUÑOZ',
  'munzo',
  'munos',
  'canda rd',
  '88 Canada Road',
  '(505) 555-0119',
  '+1 505 555 0119',
  '0119',
]) {
  test(`"${query}" finds the lead, customer, quote and job`, async () => {
    assert.deepEqual(await countResults(owner, query), {
      leads: 1,
      customers: 1,
      quotes: 1,
      jobs: 1,
      insuranceClaims: 0,
    });
  });
}

for (const query of ['505 555 0118', '%', '__', "' OR 1=1 --"]) {
  test(`"${query}" finds nothing`, async () => {
    assert.deepEqual(await countResults(owner, query), NO_RESULTS);
  });
}

test('a quote is found by its number', async () => {
  assert.equal((await countResults(owner, 'q1')).quotes, 1);
});

for (const query of ['INV-0001', 'inv 1', 'Invoice #1', 'Inv. #0001']) {
  test(`"${query}" finds the invoice’s job`, async () => {
    assert.deepEqual(await countResults(owner, query), {
      ...NO_RESULTS,
      jobs: 1,
    });
  });
}

for (const query of ['LO-48213', 'lo 482 13', '8213', 'claim #48213']) {
  test(`"${query}" finds the claim`, async () => {
    assert.deepEqual(await countResults(owner, query), {
      ...NO_RESULTS,
      insuranceClaims: 1,
    });
  });
}

for (const query of ['munoz', 'INV-0001', 'LO-48213']) {
  test(`"${query}" finds none of a colleague’s records for a member`, async () => {
    assert.deepEqual(await countResults(member, query), NO_RESULTS);
  });
}

test('a lead whose decomposed text would overflow an index row is saved and found', async () => {
  const generateHangul = length =>
    String.fromCodePoint(
      ...fc.sample(fc.integer({ min: 0xac00, max: 0xd7a3 }), {
        seed: length,
        numRuns: length,
        unbiased: true,
      }),
    );
  const { id, name } = await createLead(owner, {
    name: generateHangul(TEXT_LIMITS.name),
    address: generateHangul(TEXT_LIMITS.address),
  });
  const { items } = await owner.api.get(`/leads?q=${name.slice(0, 5)}`);
  assert.deepEqual(
    items.map(item => item.id),
    [id],
  );
});
