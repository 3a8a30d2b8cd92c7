// Books a crew for a run of working days in one step.
import { randomUUID } from 'node:crypto';
import union from 'lodash-es/union.js';
import { formatDayCount } from '../../domain/appointmentText.js';
import { idField } from '../../domain/fields.js';
import {
  createInstallSchema,
  planInstallAppointments,
} from '../../domain/installs.js';
import { formatInstant } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { insertRows, updateRow } from '../database/rows.js';
import { markJobScheduled } from '../jobs/jobProgress.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { assertNotCancelled, lockLeadAndJob } from '../jobs/jobQueries.js';
import { notifyUsers } from '../notifications/notify.js';
import { getActiveUser } from '../team/userQueries.js';
import { recordOnAppointments } from './appointmentEvents.js';
import { selectInstall } from './installQueries.js';
import { assertNoOverlap } from './overlapCheck.js';

const publishInstallBooking = async (context, job, install, appointments) => {
  const [{ startAt }] = appointments;
  const schedule = `${formatDayCount(install.dayCount)} from ${formatInstant(startAt, context.company.timeZone)}`;
  const entry = {
    kind: 'install_booked',
    summary: 'Install booked',
    details: [{ label: 'When', value: schedule }],
  };
  await recordJobActivity(context, job.id, entry);
  await recordOnAppointments(context, appointments, entry);
  await notifyUsers(context, {
    userIds: install.crewIds,
    kind: 'appointment_changed',
    title: 'Install booked',
    body: `${job.customerName} · ${schedule}`,
    path: `/jobs/${job.id}`,
  });
};

export const bookInstall = async (context, jobId, input) => {
  const { db, company, now } = context;
  const job = await lockLeadAndJob(context, jobId);
  const fields = validateInput(
    createInstallSchema(company.timeZone).shape({ id: idField('Id') }),
    input,
  );
  const install = { ...fields, id: fields.id ?? randomUUID(), jobId: job.id };
  const existingInstall = await selectInstall(context, job.id, install.id);
  if (existingInstall.appointments.length > 0) {
    return existingInstall;
  }
  assertNotCancelled(job);
  for (const userId of install.crewIds) {
    await getActiveUser(context, userId, 'crewIds');
  }
  const appointments = planInstallAppointments(install, company.timeZone);
  await assertNoOverlap(context, appointments, input);
  await insertRows(
    db,
    'appointments',
    appointments.map(appointment => ({
      ...appointment,
      companyId: company.id,
      createdAt: now,
    })),
  );
  await markJobScheduled(context, job.id);
  // Everyone who is booked joins the crew, which lets them see the job.
  await updateRow(context, 'jobs', job.id, {
    crewIds: union(job.crewIds, install.crewIds),
    updatedAt: now,
  });
  await publishInstallBooking(context, job, install, appointments);
  return selectInstall(context, job.id, install.id);
};
