import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  buildReminder,
  listUpcomingReminders,
} from '../../domain/reminders.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../domain/time.js';

const NOW = '2027-03-10T12:00:00.000Z';
const OPTIONS = {
  userId: 'dana',
  notifyLeadMinutes: 60,
  timeZone: 'America/Chicago',
  now: NOW,
};
const APPOINTMENT = {
  id: 'visit',
  assigneeId: 'dana',
  type: 'estimate',
  status: 'scheduled',
  startAt: '2027-03-15T14:00:00.000Z',
  contactName: 'Theo Brandt',
  address: '92 Quarry Ridge Rd',
};

const getReminderId = (changes, options = OPTIONS) =>
  buildReminder({ ...APPOINTMENT, ...changes }, options).id;

test('a reminder names the visit in the company’s time zone', () => {
  const { title, body, remindAt } = buildReminder(APPOINTMENT, OPTIONS);
  assert.equal(title, 'Estimate Mon at 9:00 AM');
  assert.equal(body, 'Theo Brandt · 92 Quarry Ridge Rd');
  assert.equal(remindAt, '2027-03-15T13:00:00.000Z');
});

test('the id does not depend on reminder minutes, time zone or text', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 1440 }),
      fc.constantFrom('America/New_York', 'Pacific/Honolulu'),
      fc.string(),
      (notifyLeadMinutes, timeZone, contactName) =>
        getReminderId({ contactName }, { notifyLeadMinutes, timeZone }) ===
        getReminderId(),
    ),
    { seed: 1 },
  );
});

test('any move changes the id', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500000 }), minuteCount => {
      const startAt = addMilliseconds(
        APPOINTMENT.startAt,
        minuteCount * MINUTE_MS,
      );
      return getReminderId({ startAt }) !== getReminderId();
    }),
    { seed: 1 },
  );
});

test('only the user’s scheduled, future appointments have reminders', () => {
  const appointments = [
    APPOINTMENT,
    { ...APPOINTMENT, id: 'colleague', assigneeId: 'luis' },
    { ...APPOINTMENT, id: 'cancelled', status: 'cancelled' },
    { ...APPOINTMENT, id: 'en-route', status: 'en_route' },
    { ...APPOINTMENT, id: 'started', startAt: NOW },
  ];
  const paths = listUpcomingReminders(appointments, OPTIONS).map(
    ({ path }) => path,
  );
  assert.deepEqual(paths, ['/appointments/visit']);
});

test('a device plans the 48 soonest reminders', () => {
  const appointments = Array.from({ length: 60 }, (_, index) => ({
    ...APPOINTMENT,
    id: `in-${60 - index}-hours`,
    startAt: addMilliseconds(NOW, (60 - index) * HOUR_MS),
  }));
  const reminders = listUpcomingReminders(appointments, OPTIONS);
  assert.equal(reminders.length, 48);
  assert.equal(reminders.at(-1).path, '/appointments/in-48-hours');
});
