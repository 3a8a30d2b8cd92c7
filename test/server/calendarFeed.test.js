import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import ICAL from 'ical.js';
import {
  createMember,
  createOwner,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { createAppointment } from '../support/appointments.js';
import { createLead } from '../support/leads.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const createFeedUrl = async account =>
  (await account.api.post('/calendar-feed')).url;

const fetchEvents = async account => {
  const response = await fetch(await createFeedUrl(account));
  return ICAL.Component.fromString(await response.text())
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
};

test('an event has its appointment’s title, times and address', async () => {
  const owner = await createOwner(server);
  const { startAt, endAt } = await createAppointment(owner);
  const [event] = await fetchEvents(owner);
  assert.deepEqual(
    [
      event.summary,
      event.startDate.toJSDate().toISOString(),
      event.endDate.toJSDate().toISOString(),
      event.location,
    ],
    ['Inspection: Theo Brandt', startAt, endAt, '92 Quarry Ridge Rd'],
  );
});

test('an event’s alarm is at the user’s reminder time', async () => {
  const owner = await createOwner(server);
  await owner.api.patch('/notification-settings', { notifyLeadMinutes: 90 });
  await createAppointment(owner);
  const [event] = await fetchEvents(owner);
  const alarm = event.component.getFirstSubcomponent('valarm');
  assert.equal(alarm.getFirstPropertyValue('trigger').toSeconds(), -90 * 60);
});

test('separators, backslashes and long non-ASCII text are read back unchanged', async () => {
  const owner = await createOwner(server);
  const text = `Núñez, José; "Unit B" C:\\new ${'🏠é'.repeat(30)}`;
  const lead = await createLead(owner, { name: text, address: text });
  await createAppointment(owner, { leadId: lead.id, notes: `${text}\nGate` });
  const [event] = await fetchEvents(owner);
  assert.deepEqual(
    [event.summary, event.location, event.description],
    [`Inspection: ${text}`, text, `(512) 555-0142\n${text}\nGate`],
  );
});

test('line breaks in notes and the company name add no event', async () => {
  const owner = await createOwner(server, {
    companyName: 'Reyes\nBEGIN:VEVENT',
  });
  await createAppointment(owner, {
    notes: 'Gate\r\nBEGIN:VEVENT\rBEGIN:VEVENT',
  });
  assert.equal((await fetchEvents(owner)).length, 1);
});

test('the feed omits cancelled and colleagues’ appointments', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await createAppointment(owner, { assigneeId: member.user.id });
  const { id } = await createAppointment(owner);
  await owner.api.post(`/appointments/${id}/status`, { status: 'cancelled' });
  assert.deepEqual(await fetchEvents(owner), []);
});

for (const [description, revokeFeed] of [
  ['making a new link', owner => owner.api.post('/calendar-feed')],
  ['turning the feed off', owner => owner.api.delete('/calendar-feed')],
  [
    'requesting deletion',
    owner => owner.api.post('/deletion-request', { password: TEST_PASSWORD }),
  ],
]) {
  test(`${description} stops the link`, async () => {
    const owner = await createOwner(server);
    const url = await createFeedUrl(owner);
    await revokeFeed(owner);
    assert.equal((await fetch(url)).status, 404);
  });
}

test('reactivating a user does not restore their link', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const url = await createFeedUrl(member);
  await owner.api.post(`/users/${member.user.id}/deactivate`);
  await owner.api.post(`/users/${member.user.id}/reactivate`);
  assert.equal((await fetch(url)).status, 404);
});
