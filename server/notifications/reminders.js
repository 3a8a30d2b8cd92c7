// Stores each appointment's reminder once it is due. A reminder that an outage delayed is still
// sent, until the appointment starts.
import keyBy from 'lodash-es/keyBy.js';
import sql from 'sql-template-tag';
import { MAX_REMINDER_MINUTES } from '../../domain/notifications.js';
import { buildReminder } from '../../domain/reminders.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import { selectRecords } from '../access/records.js';
import appointmentCollection from '../appointments/appointmentCollection.js';
import { acquireLock, insertRows } from '../database/rows.js';
import { buildNotificationRow } from './notify.js';
import { listRecipients } from './recipients.js';

const fromDueAppointments = now => sql`
  FROM appointments t JOIN users ON users.id = t.assignee_id
  WHERE t.status = 'scheduled' AND users.active
    AND t.start_at > ${now} AND t.start_at <= ${addMilliseconds(now, MAX_REMINDER_MINUTES * MINUTE_MS)}
    AND t.start_at - make_interval(mins => users.notify_lead_minutes) <= ${now}
    AND NOT EXISTS (SELECT FROM notifications WHERE company_id = t.company_id AND appointment_id = t.id)`;

export const listCompaniesWithDueReminders = ({ db, now }) =>
  db.queryRows(sql`SELECT DISTINCT t.company_id ${fromDueAppointments(now)}`);

export const storeDueReminders = async context => {
  const { db, company, now } = context;
  await acquireLock(db, `reminders:${company.id}`);
  // The row lock stops a move from committing before its outdated reminder is stored.
  const dueRows = await db.queryRows(sql`
    SELECT t.id, t.assignee_id ${fromDueAppointments(now)} AND t.company_id = ${company.id}
    FOR SHARE OF t, users SKIP LOCKED`);
  const appointments = await selectRecords(context, appointmentCollection, {
    where: sql`t.id = ANY(${dueRows.map(row => row.id)})`,
  });
  const recipientsById = keyBy(
    await listRecipients(
      context,
      dueRows.map(row => row.assigneeId),
    ),
    'id',
  );

  const rows = appointments.map(appointment => {
    const recipient = recipientsById[appointment.assigneeId];
    const { remindAt, ...reminder } = buildReminder(appointment, {
      notifyLeadMinutes: recipient.settings.notifyLeadMinutes,
      timeZone: company.timeZone,
    });
    return buildNotificationRow(context, recipient, {
      ...reminder,
      appointmentId: appointment.id,
    });
  });
  await insertRows(db, 'notifications', rows);
};
