import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pick from 'lodash-es/pick.js';
import range from 'lodash-es/range.js';
import { addMilliseconds, HOUR_MS } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import {
  buildAppointment,
  buildTimeRange,
  createAppointment,
  createDateSequence,
  getRelativeDate,
} from '../support/appointments.js';
import { createLead } from '../support/leads.js';
import { listNotifications } from '../support/notifications.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const owner = await createOwner(server);
const member = await createMember(server, owner);
const getFreeDate = createDateSequence();

const bookVisit = overrides =>
  createAppointment(owner, {
    assigneeId: member.user.id,
    ...buildTimeRange('10:00', '11:00', getFreeDate()),
    ...overrides,
  });

const requestBooking = async overrides =>
  owner.api.request(
    'POST',
    '/appointments',
    await buildAppointment(owner, overrides),
  );

const pickSlot = appointment =>
  pick(appointment, ['assigneeId', 'startAt', 'endAt']);

const changeStatus = (account, { id }, status, fields) =>
  account.api.request('POST', `/appointments/${id}/status`, {
    status,
    ...fields,
  });

const requestEdit = (account, { id, version }, changes) =>
  account.api.request('PATCH', `/appointments/${id}`, { version, ...changes });

const listNotificationTitles = async (account, { id }) =>
  (await listNotifications(account, 'appointment_changed'))
    .filter(({ path }) => path === `/appointments/${id}`)
    .map(({ title }) => title)
    .reverse();

const bookOwnersLead = async assigneeId => {
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  return bookVisit({ leadId: lead.id, assigneeId, notes: 'Gate code 4471' });
};

/** Resolves to the appointment as the member's change feed sends it after `causeChange`. */
const readResentAppointment = async ({ id }, causeChange) => {
  const { cursor } = await member.api.get('/changes');
  await causeChange();
  const { changed } = await member.api.get(`/changes?cursor=${cursor}`);
  return changed.appointments.find(appointment => appointment.id === id);
};

test('booking makes the lead scheduled', async () => {
  const { leadId } = await bookVisit();
  assert.equal((await owner.api.get(`/leads/${leadId}`)).status, 'scheduled');
});

test('a customer with no lead can be booked', async () => {
  const customer = await owner.api.post('/customers', { name: 'June Okafor' });
  assert.equal(
    (await bookVisit({ customerId: customer.id })).contactName,
    'June Okafor',
  );
});

for (const [description, overrides, fieldName] of [
  ['no lead, customer or job', { leadId: null }, 'leadId'],
  ['a ten-minute duration', buildTimeRange('10:00', '10:10'), 'endAt'],
  ['a start with no time zone', { startAt: '2027-03-15T09:00' }, 'startAt'],
  ['an unknown assignee', { assigneeId: randomUUID() }, 'assigneeId'],
]) {
  test(`a booking with ${description} is refused`, async () => {
    const { status, body } = await requestBooking(overrides);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [fieldName]]);
  });
}

test('an overlap is refused with the other visit’s name and time', async () => {
  const { status, body } = await requestBooking(pickSlot(await bookVisit()));
  assert.deepEqual([status, body.code], [409, 'overlap']);
  assert.match(
    body.message,
    /^Luis Ortega .* Theo Brandt .*10:00 AM – 11:00 AM/,
  );
});

test('a confirmed overlap is booked', async () => {
  const slot = pickSlot(await bookVisit());
  assert.equal(
    (await requestBooking({ ...slot, confirmOverlap: true })).status,
    201,
  );
});

test('only one of several simultaneous bookings gets the slot', async () => {
  const slot = buildTimeRange('10:00', '11:00', getFreeDate());
  const bodies = await Promise.all(
    range(6).map(() => buildAppointment(owner, slot)),
  );
  const responses = await Promise.all(
    bodies.map(body => owner.api.request('POST', '/appointments', body)),
  );
  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [201, 409, 409, 409, 409, 409],
  );
});

test('a replayed booking returns the first result', async () => {
  const appointment = await bookVisit();
  assert.deepEqual(
    await owner.api.post('/appointments', appointment),
    appointment,
  );
});

test('moving onto another appointment is refused', async () => {
  const { body } = await requestEdit(
    owner,
    await bookVisit(),
    pickSlot(await bookVisit()),
  );
  assert.equal(body.code, 'overlap');
});

test('restoring a cancelled appointment into a taken slot is refused', async () => {
  const appointment = await bookVisit();
  await changeStatus(owner, appointment, 'cancelled');
  await bookVisit(pickSlot(appointment));
  assert.equal(
    (await changeStatus(owner, appointment, 'scheduled')).body.code,
    'overlap',
  );
});

test('an edit of an older version is refused', async () => {
  const appointment = await bookVisit();
  await requestEdit(owner, appointment, { notes: 'First' });
  const { status, body } = await requestEdit(member, appointment, {
    notes: 'Second',
  });
  assert.deepEqual(
    [status, body.message],
    [409, 'Changed by someone else — reload'],
  );
});

test('a status change does not make an edit stale', async () => {
  const appointment = await bookVisit();
  await changeStatus(member, appointment, 'en_route');
  const { body } = await requestEdit(owner, appointment, { notes: 'Ladder' });
  assert.deepEqual([body.status, body.notes], ['en_route', 'Ladder']);
});

test('an edit that echoes an old status does not undo a status change', async () => {
  const appointment = await bookVisit();
  await changeStatus(member, appointment, 'on_site');
  const { body } = await requestEdit(owner, appointment, {
    ...appointment,
    notes: 'Ladder',
  });
  assert.equal(body.status, 'on_site');
});

test('a status that syncs late does not undo a newer cancellation', async () => {
  const appointment = await bookVisit();
  await changeStatus(owner, appointment, 'cancelled');
  const earlier = addMilliseconds(server.clock.now(), -HOUR_MS);
  assert.equal(
    (await changeStatus(member, appointment, 'en_route', { at: earlier })).body
      .status,
    'cancelled',
  );
});

for (const [status, expectedStatus] of [
  ['en_route', 'cancelled'],
  ['completed', 'completed'],
]) {
  test(`${status} from a device that missed the cancellation leaves it ${expectedStatus}`, async () => {
    const appointment = await bookVisit();
    await changeStatus(owner, appointment, 'cancelled');
    const { body } = await changeStatus(member, appointment, status, {
      previousStatus: 'scheduled',
    });
    assert.equal(body.status, expectedStatus);
  });
}

test('a cancelled appointment is not restored to someone who has left', async () => {
  const assigneeId = (await createMember(server, owner)).user.id;
  const appointment = await bookVisit({ assigneeId });
  await changeStatus(owner, appointment, 'cancelled');
  await owner.api.post(`/users/${assigneeId}/deactivate`);
  assert.equal(
    (await changeStatus(owner, appointment, 'scheduled')).body.code,
    'assignee_inactive',
  );
});

test('moving a cancelled appointment does not announce a new time', async () => {
  const appointment = await bookVisit();
  await changeStatus(owner, appointment, 'cancelled');
  await requestEdit(
    owner,
    appointment,
    buildTimeRange('14:00', '15:00', getFreeDate()),
  );
  assert.deepEqual(await listNotificationTitles(member, appointment), [
    'New appointment',
    'Appointment cancelled',
  ]);
});

test('the assignee is notified of a booking, a move and a cancellation', async () => {
  const appointment = await bookVisit();
  await requestEdit(
    owner,
    appointment,
    buildTimeRange('14:00', '15:00', getFreeDate()),
  );
  await changeStatus(owner, appointment, 'cancelled');
  assert.deepEqual(await listNotificationTitles(member, appointment), [
    'New appointment',
    'Appointment moved',
    'Appointment cancelled',
  ]);
});

test('a reassignment notifies both people', async () => {
  const colleague = await createMember(server, owner, { name: 'Ana Cole' });
  const appointment = await bookVisit();
  await requestEdit(owner, appointment, { assigneeId: colleague.user.id });
  assert.deepEqual(await listNotificationTitles(colleague, appointment), [
    'New appointment',
  ]);
  assert.equal(
    (await listNotificationTitles(member, appointment)).at(-1),
    'Appointment reassigned',
  );
});

test('nobody is notified of their own booking', async () => {
  const appointment = await bookVisit({ assigneeId: owner.user.id });
  assert.deepEqual(await listNotificationTitles(owner, appointment), []);
});

test('a member sees a colleague’s appointment without phone, e-mail or notes', async () => {
  const { id } = await bookOwnersLead(owner.user.id);
  const { contactName, phone, email, notes } = await member.api.get(
    `/appointments/${id}`,
  );
  assert.deepEqual(
    [contactName, phone, email, notes],
    ['Theo Brandt', null, null, ''],
  );
});

test('the assignee gets the phone of a lead that they cannot open', async () => {
  const { id } = await bookOwnersLead(member.user.id);
  const { phone, canOpenLead } = await member.api.get(`/appointments/${id}`);
  assert.deepEqual([phone, canOpenLead], ['+15125550142', false]);
});

test('a member cannot take a colleague’s appointment', async () => {
  const appointment = await bookOwnersLead(owner.user.id);
  const { status } = await requestEdit(member, appointment, {
    assigneeId: member.user.id,
  });
  assert.equal(status, 403);
});

test('a member cannot book a colleague’s lead', async () => {
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  const body = await buildAppointment(member, { leadId: lead.id });
  assert.equal(
    (await member.api.request('POST', '/appointments', body)).status,
    404,
  );
});

test('another company cannot read an appointment', async () => {
  const { id } = await bookVisit();
  const stranger = await createOwner(server);
  assert.equal(
    (await stranger.api.request('GET', `/appointments/${id}`)).status,
    404,
  );
});

test('an appointment is sent again when its lead’s phone changes', async () => {
  const appointment = await bookVisit();
  const resent = await readResentAppointment(appointment, () =>
    owner.api.patch(`/leads/${appointment.leadId}`, { phone: '512-555-0199' }),
  );
  assert.equal(resent.phone, '+15125550199');
});

test('an appointment is sent again when its customer’s address changes', async () => {
  const customer = await owner.api.post('/customers', { name: 'June Okafor' });
  const resent = await readResentAppointment(
    await bookVisit({ customerId: customer.id }),
    () =>
      owner.api.patch(`/customers/${customer.id}`, {
        address: '6 Sycamore Bend',
      }),
  );
  assert.equal(resent.address, '6 Sycamore Bend');
});

test('an appointment is sent again without its phone when the lead is taken away', async () => {
  const appointment = await bookVisit({ assigneeId: owner.user.id });
  const resent = await readResentAppointment(appointment, () =>
    owner.api.patch(`/leads/${appointment.leadId}`, {
      assigneeId: owner.user.id,
    }),
  );
  assert.equal(resent.phone, null);
});

test('a placed pin reaches the site’s other appointments', async () => {
  const first = await bookVisit();
  const second = await bookVisit({ leadId: first.leadId });
  const pin = { lat: 30.2672, lng: -97.7431 };
  await member.api.post(`/appointments/${first.id}/pin`, pin);
  assert.deepEqual(
    pick(await owner.api.get(`/appointments/${second.id}`), ['lat', 'lng']),
    pin,
  );
});

test('a date range lists an appointment that began before it', async () => {
  const { id, endAt } = await bookVisit(
    buildTimeRange('22:00', '02:00', getFreeDate()),
  );
  const { items } = await member.api.get(
    `/appointments?from=${addMilliseconds(endAt, -HOUR_MS)}&to=${endAt}`,
  );
  assert.deepEqual(
    items.map(item => item.id),
    [id],
  );
});

test('the working set spans 7 days back to 37 ahead', async () => {
  const account = await createOwner(server);
  const appointments = await Promise.all(
    [-8, -7, 37, 38].map(dayOffset =>
      createAppointment(
        account,
        buildTimeRange('10:00', '11:00', getRelativeDate(dayOffset)),
      ),
    ),
  );
  const { changed } = await account.api.get('/changes');
  assert.deepEqual(
    appointments.map(({ id }) =>
      changed.appointments.some(synced => synced.id === id),
    ),
    [false, true, true, false],
  );
});
