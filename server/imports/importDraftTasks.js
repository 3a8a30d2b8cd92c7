import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { runInTransaction } from '../database/database.js';
import { deleteFiles } from '../files/fileStore.js';

// An abandoned draft holds a whole file of personal data.
const DRAFT_RETENTION_DAYS = 7;

const pruneImportDrafts = taskContext =>
  runInTransaction(taskContext, async context => {
    const drafts = await context.db.queryRows(sql`
      DELETE FROM imports
      WHERE status = 'draft' AND created_at < ${addMilliseconds(context.now, -DRAFT_RETENTION_DAYS * DAY_MS)}
      RETURNING company_id, file_id`);
    for (const { companyId, fileId } of drafts) {
      await deleteFiles({ ...context, company: { id: companyId } }, [fileId]);
    }
  });

export default {
  pruneImportDrafts: { cron: '41 * * * *', run: pruneImportDrafts },
};
