import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createMember, createOwner } from '../support/accounts.js';
import { createAppointment } from '../support/appointments.js';
import { createLead, listLeadActivity } from '../support/leads.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

const createKeyHeader = () => ({ 'idempotency-key': randomUUID() });
const runConcurrently = sendRequest =>
  Promise.all(Array.from({ length: 6 }, sendRequest));

test('concurrent requests with one Idempotency-Key create one record', async () => {
  const owner = await createOwner(server);
  const headers = createKeyHeader();
  const responses = await runConcurrently(() =>
    owner.api.post('/leads', { name: 'Ines' }, headers),
  );
  assert.deepEqual((await owner.api.get('/leads')).items, [responses[5]]);
});

test('concurrent requests with one id create one record', async () => {
  const owner = await createOwner(server);
  const id = randomUUID();
  const responses = await runConcurrently(() => createLead(owner, { id }));
  assert.deepEqual((await owner.api.get('/leads')).items, [responses[5]]);
});

test('a replayed id returns the lead as it is now, with no second timeline entry', async () => {
  const owner = await createOwner(server);
  const { id } = await createLead(owner);
  const editedLead = await owner.api.patch(`/leads/${id}`, { notes: 'Dog' });
  const activity = await listLeadActivity(owner, editedLead);
  assert.deepEqual(await createLead(owner, { id }), editedLead);
  assert.deepEqual(await listLeadActivity(owner, editedLead), activity);
});

test('the id of a colleague’s lead does not return that lead', async () => {
  const owner = await createOwner(server);
  const { id } = await createLead(owner, { assigneeId: owner.user.id });
  await assert.rejects(
    createLead(await createMember(server, owner), { id }),
    /409.*already_exists/,
  );
});

test('a replayed edit does not undo a later edit', async () => {
  const owner = await createOwner(server);
  const path = `/leads/${(await createLead(owner)).id}`;
  const headers = createKeyHeader();
  await owner.api.patch(path, { name: 'First' }, headers);
  await owner.api.patch(path, { name: 'Second' });
  await owner.api.patch(path, { name: 'First' }, headers);
  assert.equal((await owner.api.get(path)).name, 'Second');
});

test('a replayed versioned edit returns its first response, not a conflict', async () => {
  const owner = await createOwner(server);
  const { id, version } = await createAppointment(owner);
  const headers = createKeyHeader();
  const sendEdit = () =>
    owner.api.patch(
      `/appointments/${id}`,
      { version, notes: 'Side gate' },
      headers,
    );
  const firstResponse = await sendEdit();
  assert.deepEqual(await sendEdit(), firstResponse);
});

test('an Idempotency-Key from a different request is refused, with no effect', async () => {
  const owner = await createOwner(server);
  const headers = createKeyHeader();
  await owner.api.post('/customers', { name: 'Ines' }, headers);
  const { status } = await owner.api.request(
    'POST',
    '/leads',
    { name: 'Ines' },
    headers,
  );
  assert.equal(status, 400);
  assert.deepEqual((await owner.api.get('/leads')).items, []);
});

test('an Idempotency-Key from a different request is refused for a known id too', async () => {
  const owner = await createOwner(server);
  const headers = createKeyHeader();
  const { id } = await createLead(owner);
  await owner.api.post('/customers', { name: 'Ines' }, headers);
  await assert.rejects(
    owner.api.post('/leads', { id, name: 'Ines' }, headers),
    /used for a different request/,
  );
});

test('a refused request does not use up its Idempotency-Key', async () => {
  const owner = await createOwner(server);
  const headers = createKeyHeader();
  await owner.api.request('POST', '/leads', { name: '' }, headers);
  assert.equal(
    (await owner.api.post('/leads', { name: 'Ines' }, headers)).name,
    'Ines',
  );
});

test('an id from another company does not return that company’s record', async () => {
  const { id } = await createLead(await createOwner(server), {
    name: 'Private',
  });
  const lead = await createLead(await createOwner(server), { id, name: 'Own' });
  assert.equal(lead.name, 'Own');
});
