import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import mapValues from 'lodash-es/mapValues.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const owner = await createOwner(server);
const lead = await createLead(owner, {
  name: 'José Muñoz',
  phone: '505.555.0119',
  address: '88 Cañada Rd',
  assigneeId: owner.user.id,
});
await createJob(owner, { leadId: lead.id });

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
    });
  });
}

for (const query of ['505 555 0118', '%', '__', "' OR 1=1 --"]) {
  test(`"${query}" finds nothing`, async () => {
    assert.deepEqual(await countResults(owner, query), {
      leads: 0,
      customers: 0,
      quotes: 0,
      jobs: 0,
    });
  });
}

test('a quote is found by its number', async () => {
  assert.equal((await countResults(owner, 'q1')).quotes, 1);
});

test('a member does not find a colleague’s records', async () => {
  assert.deepEqual(
    await countResults(await createMember(server, owner), 'munoz'),
    { leads: 0, customers: 0, quotes: 0, jobs: 0 },
  );
});
