// Reads and locks the appointments of one install.
import keyBy from 'lodash-es/keyBy.js';
import sql from 'sql-template-tag';
import { isUuid } from '../../domain/fields.js';
import { selectRecords } from '../access/records.js';
import { createNotFoundError } from '../http/errors.js';
import { lockLeadAndJob } from '../jobs/jobQueries.js';
import appointmentCollection from './appointmentCollection.js';

/** Resolves to `{ id, appointments }`. `appointments` is empty for an unknown `installId`. */
export const selectInstall = async (context, jobId, installId) => ({
  id: installId,
  appointments: await selectRecords(context, appointmentCollection, {
    where: sql`t.job_id = ${jobId} AND t.install_id = ${installId}`,
    orderBy: sql`t.start_at, t.id`,
  }),
});

/** Checks access to the job, and resolves to `{ job, rowsById }`. */
export const lockInstall = async (context, jobId, installId) => {
  const job = await lockLeadAndJob(context, jobId);
  const rows = isUuid(installId)
    ? await context.db.queryRows(sql`
        SELECT id, assignee_id, status, start_at FROM appointments
        WHERE company_id = ${context.company.id} AND job_id = ${jobId} AND install_id = ${installId}
        ORDER BY id FOR NO KEY UPDATE`)
    : [];
  if (rows.length === 0) {
    throw createNotFoundError();
  }
  return { job, rowsById: keyBy(rows, 'id') };
};
