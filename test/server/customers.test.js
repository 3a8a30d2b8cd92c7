import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import map from 'lodash-es/map.js';
import times from 'lodash-es/times.js';
import sql from 'sql-template-tag';
import { buildSortName } from '../../domain/customers.js';
import { createMember, createOwner } from '../support/accounts.js';
import {
  createCustomer,
  createLead,
  listLeadActivity,
} from '../support/leads.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const listCustomers = async (account, query = '') =>
  (await account.api.get(`/customers${query}`)).items;

test('customers are listed by name, in the order that the device computes', async () => {
  const owner = await createOwner(server);
  await Promise.all(
    ['Zoe Hart', 'Émile Roy', 'de Luca', 'Abe Fox'].map(name =>
      createCustomer(owner, { name }),
    ),
  );
  const customers = await listCustomers(owner);
  assert.deepEqual(map(customers, 'name'), [
    'Abe Fox',
    'de Luca',
    'Émile Roy',
    'Zoe Hart',
  ]);
  assert.deepEqual(map(customers, 'sortName'), customers.map(buildSortName));
});

test('search finds a customer by an edited phone', async () => {
  const owner = await createOwner(server);
  const [{ id }] = await Promise.all(times(2, () => createCustomer(owner)));
  await owner.api.patch(`/customers/${id}`, { phone: '737 555 0111' });
  assert.deepEqual(map(await listCustomers(owner, '?q=737-555'), 'id'), [id]);
});

test('simultaneous conversions give one customer', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner);
  const customers = await Promise.all(
    times(4, () =>
      owner.api.post(`/leads/${lead.id}/convert`, { customerId: randomUUID() }),
    ),
  );
  assert.deepEqual(await listCustomers(owner), [customers[3]]);
});

test('a matching customer is suggested and never linked', async () => {
  const owner = await createOwner(server);
  const customer = await createCustomer(owner);
  const lead = await createLead(owner, { phone: customer.phone });
  assert.equal(lead.customerId, null);
  assert.deepEqual(await owner.api.get('/contact-matches?phone=512.555.0163'), {
    leads: [lead],
    customers: [customer],
  });
});

test('contact matches leave out a colleague’s lead and its customer', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  await owner.api.post(`/leads/${lead.id}/convert`);
  assert.deepEqual(
    await member.api.get(`/contact-matches?email=${lead.email}`),
    { leads: [], customers: [] },
  );
});

test('a lead with a job keeps its customer', async () => {
  const owner = await createOwner(server);
  const { leadId } = await createJob(owner);
  const { body } = await owner.api.request('PATCH', `/leads/${leadId}`, {
    customerId: null,
  });
  assert.match(body.message, /has a job/);
});

test('a corrected customer phone reaches the leads that held it, except a colleague’s', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const { id: customerId, phone } = await createCustomer(owner);
  const leads = [
    await createLead(owner, { customerId, phone }),
    await createLead(owner, { customerId, phone: '+15125550100' }),
    await createLead(owner, { customerId, phone, assigneeId: owner.user.id }),
  ];
  await member.api.patch(`/customers/${customerId}`, { phone: '+17375550111' });
  const savedLeads = await Promise.all(
    leads.map(({ id }) => owner.api.get(`/leads/${id}`)),
  );
  assert.deepEqual(map(savedLeads, 'phone'), [
    '+17375550111',
    '+15125550100',
    phone,
  ]);
});

test('a corrected lead e-mail reaches the customer made from that lead', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner, { email: 'theo@exmaple.com' });
  await owner.api.post(`/leads/${lead.id}/convert`);
  await owner.api.patch(`/leads/${lead.id}`, { email: 'theo@example.com' });
  assert.equal((await listCustomers(owner))[0].email, 'theo@example.com');
});

test('the timeline keeps an overwritten value', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner);
  await owner.api.patch(`/leads/${lead.id}`, { phone: '7375550111' });
  const [{ details }] = await listLeadActivity(owner, lead);
  assert.deepEqual(details, [
    { label: 'Phone', value: '(737) 555-0111 (was (512) 555-0142)' },
  ]);
});

test('a new address clears the map pin', async () => {
  const owner = await createOwner(server);
  const { id } = await createLead(owner);
  await server.db.execute(
    sql`UPDATE leads SET lat = 30.2, lng = -97.7 WHERE id = ${id}`,
  );
  const { lat, lng } = await owner.api.patch(`/leads/${id}`, {
    address: '6 Sycamore Bend',
  });
  assert.deepEqual([lat, lng], [null, null]);
});

test('the working set holds the customers of open leads and jobs, however old', async () => {
  const owner = await createOwner(server);
  const idleCustomer = await createCustomer(owner);
  const lead = await createLead(owner, {
    customerId: (await createCustomer(owner)).id,
  });
  const job = await createJob(owner);
  await server.db.execute(sql`
    INSERT INTO customers (company_id, name, search_text, created_at)
    SELECT ${owner.company.id}, 'Newer', ' newer', now() + interval '1 hour' FROM generate_series(1, 1000)`);
  const heldIds = map(
    (await owner.api.get('/changes')).changed.customers,
    'id',
  );
  assert.deepEqual(
    [lead.customerId, job.customerId, idleCustomer.id].map(id =>
      heldIds.includes(id),
    ),
    [true, true, false],
  );
});
