import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createMember,
  createOwner,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { createAppointment } from '../support/appointments.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const createFeedUrl = async account =>
  (await account.api.post('/calendar-feed')).url;

const readFeedLines = async account => {
  const response = await fetch(await createFeedUrl(account));
  return (await response.text()).split(/\r\n|\r|\n/);
};

const countEvents = lines =>
  lines.filter(line => line === 'BEGIN:VEVENT').length;

test('the feed holds an appointment with its time, address and alarm', async () => {
  const owner = await createOwner(server);
  const { startAt } = await createAppointment(owner);
  const lines = await readFeedLines(owner);
  const expectedLines = [
    'SUMMARY:Inspection: Theo Brandt',
    `DTSTART:${startAt.replace(/[-:]|\.000/g, '')}`,
    'LOCATION:92 Quarry Ridge Rd',
    'TRIGGER:-PT1H',
  ];
  assert.deepEqual(
    expectedLines.filter(line => !lines.includes(line)),
    [],
  );
});

test('the feed omits cancelled and colleagues’ appointments', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await createAppointment(owner, { assigneeId: member.user.id });
  const { id } = await createAppointment(owner);
  await owner.api.post(`/appointments/${id}/status`, { status: 'cancelled' });
  assert.equal(countEvents(await readFeedLines(owner)), 0);
});

test('line breaks in notes and the company name stay text', async () => {
  const owner = await createOwner(server, {
    companyName: 'Reyes\nBEGIN:VEVENT',
  });
  await createAppointment(owner, {
    notes: 'Gate\r\nBEGIN:VEVENT\rBEGIN:VEVENT',
  });
  assert.equal(countEvents(await readFeedLines(owner)), 1);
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
