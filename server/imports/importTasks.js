import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { runInTransaction } from '../database/database.js';
import { importRemainingBatches } from './importCommit.js';

// An abandoned draft holds a whole sheet of personal data.
const DRAFT_RETENTION_DAYS = 7;

const pruneImportDrafts = taskContext =>
  runInTransaction(taskContext, ({ db, now }) =>
    db.execute(sql`
      DELETE FROM imports
      WHERE status = 'draft' AND created_at < ${addMilliseconds(now, -DRAFT_RETENTION_DAYS * DAY_MS)}`),
  );

export default {
  importRemainingBatches: { run: importRemainingBatches },
  pruneImportDrafts: { cron: '41 * * * *', run: pruneImportDrafts },
};
