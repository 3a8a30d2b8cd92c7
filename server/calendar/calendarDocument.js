// Renders a user's appointments as iCalendar.
import createCalendar, { escape as escapeText } from 'ical-generator';
import sql from 'sql-template-tag';
import { formatAppointmentTitle } from '../../domain/appointmentText.js';
import { formatPhone } from '../../domain/phones.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { selectRecords } from '../access/records.js';
import appointmentCollection, {
  whereIntersects,
} from '../appointments/appointmentCollection.js';

const DAYS_BACK = 30;
const DAYS_AHEAD = 365;
const REFRESH_INTERVAL_SECONDS = 15 * 60;

const toCalendarEvent = ({ config, user, now }, appointment) => ({
  id: appointment.id,
  sequence: appointment.version,
  stamp: new Date(now),
  start: new Date(appointment.startAt),
  end: new Date(appointment.endAt),
  summary: formatAppointmentTitle(appointment),
  location: appointment.address || null,
  description: [
    appointment.phone && formatPhone(appointment.phone),
    appointment.notes,
  ]
    .filter(Boolean)
    .join('\n'),
  url: `${config.publicUrl}/appointments/${appointment.id}`,
  alarms:
    appointment.status === 'scheduled'
      ? [{ type: 'display', trigger: user.notifyLeadMinutes * 60 }]
      : [],
});

export const renderCalendar = async context => {
  const { company, user, now } = context;
  const range = {
    startAt: addMilliseconds(now, -DAYS_BACK * DAY_MS),
    endAt: addMilliseconds(now, DAYS_AHEAD * DAY_MS),
  };
  const appointments = await selectRecords(context, appointmentCollection, {
    where: sql`t.assignee_id = ${user.id} AND t.status <> 'cancelled' AND ${whereIntersects(range)}`,
    orderBy: sql`t.start_at`,
  });
  return createCalendar({
    // The library escapes event text, but not the calendar's name.
    name: escapeText(company.name, false),
    prodId: { company: 'Eavesline', product: 'Schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: appointments.map(appointment =>
      toCalendarEvent(context, appointment),
    ),
  }).toString();
};
