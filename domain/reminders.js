// Appointment reminders, built the same way on the server and on the device.
import sortBy from 'lodash-es/sortBy.js';
import { v5 as createNameBasedId } from 'uuid';
import { APPOINTMENT_TYPE_LABELS } from './appointments.js';
import { addMilliseconds, formatInstant, MINUTE_MS } from './time.js';

const REMINDER_ID_NAMESPACE = '6f1d0c0e-52b4-4f6b-9a53-0d8f3c7e21aa';
// Android keeps about 50 triggers for an app, and iOS 64.
const MAX_DEVICE_REMINDER_COUNT = 48;

/** The id depends on the appointment, its assignee and its start, so a move gives a new reminder and a retry does not. */
export const buildReminder = (appointment, { notifyLeadMinutes, timeZone }) => {
  const { id, assigneeId, startAt, type, contactName, address } = appointment;
  return {
    id: createNameBasedId(
      `${id}/${assigneeId}/${Date.parse(startAt)}`,
      REMINDER_ID_NAMESPACE,
    ),
    kind: 'appointment_reminder',
    title: `${APPOINTMENT_TYPE_LABELS[type]} ${formatInstant(startAt, timeZone, 'ddd [at] h:mm A')}`,
    body: [contactName, address].filter(Boolean).join(' · '),
    path: `/appointments/${id}`,
    remindAt: addMilliseconds(startAt, -notifyLeadMinutes * MINUTE_MS),
  };
};

/** Returns the reminders of the user's appointments that have not started, soonest first. Some may be due already. */
export const listUpcomingReminders = (
  appointments,
  { userId, now, ...reminderOptions },
) =>
  sortBy(
    appointments.filter(
      ({ assigneeId, status, startAt }) =>
        assigneeId === userId && status === 'scheduled' && startAt > now,
    ),
    ['startAt', 'id'],
  )
    .slice(0, MAX_DEVICE_REMINDER_COUNT)
    .map(appointment => buildReminder(appointment, reminderOptions));
