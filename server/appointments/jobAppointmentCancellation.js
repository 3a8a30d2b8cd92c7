// Cancels the unfinished appointments of a job or of one install, and tells each person once.
import groupBy from 'lodash-es/groupBy.js';
import minBy from 'lodash-es/minBy.js';
import sql from 'sql-template-tag';
import {
  appointmentStatusSchema,
  OPEN_APPOINTMENT_STATUSES,
} from '../../domain/appointments.js';
import { formatAppointmentTitle } from '../../domain/appointmentText.js';
import { instantField } from '../../domain/fields.js';
import { clampToPast, formatInstant } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { notifyUsers } from '../notifications/notify.js';
import { recordOnAppointments } from './appointmentEvents.js';
import { lockInstall, selectInstall } from './installQueries.js';

const installCancellationSchema = appointmentStatusSchema
  .pick(['at'])
  .shape({ startsAfter: instantField('Starts after') });

const cancelAppointments = async (context, condition, at) => {
  const { db, company } = context;
  const rows = await db.queryRows(sql`
    UPDATE appointments SET status = 'cancelled', status_changed_at = ${at}
    WHERE company_id = ${company.id} AND status = ANY(${OPEN_APPOINTMENT_STATUSES}) AND ${condition}
    RETURNING id, assignee_id, type, contact_name, start_at`);
  await recordOnAppointments(context, rows, {
    kind: 'appointment_status_changed',
    summary: 'Cancelled',
    at,
  });
  for (const assigneeRows of Object.values(groupBy(rows, 'assigneeId'))) {
    const first = minBy(assigneeRows, 'startAt');
    await notifyUsers(context, {
      userIds: [first.assigneeId],
      kind: 'appointment_changed',
      title:
        assigneeRows.length === 1
          ? 'Appointment cancelled'
          : `${assigneeRows.length} appointments cancelled`,
      body: `${formatAppointmentTitle(first)} · from ${formatInstant(first.startAt, company.timeZone)}`,
      path: `/appointments/${first.id}`,
    });
  }
};

/** Call when a job is cancelled, so that no crew drives to it. The caller has locked the job. */
export const cancelJobAppointments = (context, jobId) =>
  cancelAppointments(
    context,
    sql`job_id = ${jobId} AND end_at > ${context.now}`,
    context.now,
  );

export const cancelInstall = async (context, { jobId, installId }, input) => {
  await lockInstall(context, jobId, installId);
  const command = validateInput(installCancellationSchema, input);
  const at = clampToPast(command.at, context.now);
  await cancelAppointments(
    context,
    sql`job_id = ${jobId} AND install_id = ${installId} AND start_at > ${command.startsAfter ?? '-infinity'}`,
    at,
  );
  await recordJobActivity(context, jobId, {
    kind: 'install_cancelled',
    summary: 'Remaining install days cancelled',
    at,
  });
  return selectInstall(context, jobId, installId);
};
