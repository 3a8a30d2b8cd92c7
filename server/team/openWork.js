// A departing user's open work, and handing it to a colleague. Finished work keeps their name.
import sql from 'sql-template-tag';
import { OPEN_APPOINTMENT_STATUSES } from '../../domain/appointments.js';
import { OPEN_JOB_STATUSES } from '../../domain/jobs.js';
import { OPEN_LEAD_STATUSES } from '../../domain/leads.js';
import { whereEndsAfter } from '../appointments/appointmentCollection.js';
import { handOverSchedule } from '../appointments/scheduleHandOver.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { announceAssignment } from '../leads/leadAssignment.js';

// A won lead stays open work until its job is finished, because its customer still writes to the assignee.
const selectOpenLeadIds = user => {
  const selectAssignedIds = sql`SELECT id FROM leads WHERE company_id = ${user.companyId} AND assignee_id = ${user.id}`;
  return sql`
    ${selectAssignedIds} AND status = ANY(${OPEN_LEAD_STATUSES})
    UNION ALL ${selectAssignedIds} AND status <> ALL(${OPEN_LEAD_STATUSES}) AND id IN (
      SELECT lead_id FROM jobs WHERE company_id = ${user.companyId} AND status = ANY(${OPEN_JOB_STATUSES}))`;
};

const whereOpenJobs = user => sql`
  t.company_id = ${user.companyId} AND t.status = ANY(${OPEN_JOB_STATUSES}) AND ${user.id} = ANY(t.crew_ids)`;

export const countOpenWork = ({ db, now }, user) => {
  const whereAssigned = sql`t.company_id = ${user.companyId} AND t.assignee_id = ${user.id}`;
  return db.queryRow(sql`
    SELECT
      (SELECT count(*)::int FROM (${selectOpenLeadIds(user)}) open_leads) AS lead_count,
      (SELECT count(*)::int FROM jobs t WHERE ${whereOpenJobs(user)}) AS job_count,
      (SELECT count(*)::int FROM follow_ups t WHERE ${whereAssigned} AND t.completed_at IS NULL) AS follow_up_count,
      (SELECT count(*)::int FROM appointments t
        WHERE ${whereAssigned} AND t.status = ANY(${OPEN_APPOINTMENT_STATUSES}) AND ${whereEndsAfter(now)}
      ) AS appointment_count`);
};

// Locked in id order, as bulk assignment does, so that the two cannot deadlock.
const handOverLeads = async (context, user, successor) => {
  const leads = await context.db.queryRows(sql`
    UPDATE leads SET assignee_id = ${successor.id}, updated_at = ${context.now}
    WHERE company_id = ${user.companyId} AND id = ANY(ARRAY(
      SELECT id FROM leads
      WHERE company_id = ${user.companyId} AND assignee_id = ${user.id} AND id IN (${selectOpenLeadIds(user)})
      ORDER BY id FOR NO KEY UPDATE))
    RETURNING id, name, address`);
  if (leads.length > 0) {
    await announceAssignment(context, leads, successor);
  }
};

const handOverJobs = async (context, user, successor) => {
  const jobs = await context.db.queryRows(sql`
    UPDATE jobs t SET updated_at = ${context.now},
      crew_ids = array_append(array_remove(array_remove(crew_ids, ${user.id}), ${successor.id}), ${successor.id})
    WHERE ${whereOpenJobs(user)} RETURNING id`);
  for (const job of jobs) {
    await recordJobActivity(context, job.id, {
      kind: 'crew_changed',
      summary: `Crew spot handed to ${successor.name}`,
    });
  }
};

export const handOverOpenWork = async (context, user, successor) => {
  await handOverLeads(context, user, successor);
  await handOverJobs(context, user, successor);
  await handOverSchedule(context, {
    fromUserId: user.id,
    toUserId: successor.id,
  });
  await context.db.execute(sql`
    UPDATE companies SET default_assignee_id = ${successor.id}
    WHERE id = ${user.companyId} AND default_assignee_id = ${user.id}`);
};
