import sql from 'sql-template-tag';
import { runInTransaction } from '../database/database.js';
import { deleteFiles } from '../files/fileStore.js';
import { notifyOfJob, recordJobActivity } from '../jobs/jobEvents.js';
import { lockJob } from '../jobs/jobQueries.js';

const recordMaterialMailResult = (
  taskContext,
  { jobId, fileId, mailId, senderId, supplierEmail, isDelivered },
) =>
  runInTransaction(taskContext, async context => {
    const job = await lockJob(context, jobId);
    await deleteFiles(context, [fileId]);
    await context.db.execute(sql`
      UPDATE material_lists SET mail_state = ${isDelivered ? 'sent' : 'failed'}
      WHERE company_id = ${context.company.id} AND id = ${jobId} AND mail_id = ${mailId}`);
    if (!isDelivered) {
      const summary = `Material list didn’t reach ${supplierEmail}`;
      await recordJobActivity(context, jobId, {
        kind: 'materials_mail_failed',
        summary,
      });
      await notifyOfJob(context, job, {
        title: summary,
        userIds: [senderId],
        path: `/jobs/${jobId}/materials`,
      });
    }
  });

export default { recordMaterialMailResult: { run: recordMaterialMailResult } };
