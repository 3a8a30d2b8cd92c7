// Turns staged rows into records, one transaction per batch, so that progress shows and a restart resumes.
// A company's imports run one after another, so two imports of one file cannot both find a contact missing.
import partition from 'lodash-es/partition.js';
import times from 'lodash-es/times.js';
import sql, { raw } from 'sql-template-tag';
import { InputError } from '../../domain/validation.js';
import { getRecord, lockRecord } from '../access/records.js';
import { queueTask } from '../background/queue.js';
import { runInTransaction } from '../database/database.js';
import { acquireLock, insertRows, updateRow } from '../database/rows.js';
import { findActiveUser, getActiveUser } from '../team/userQueries.js';
import { markExistingContacts } from './existingContacts.js';
import importCollection from './importCollection.js';
import {
  completeBatch,
  hasRunningImport,
  insertSkippedRows,
  listPendingBatchNumbers,
  lockPendingBatch,
} from './importQueries.js';
import { buildImportedRecord } from './importRecords.js';
import { unpackRows } from './rowBatches.js';

// Most of a batch's time is index maintenance, which one connection does on one core.
const CONCURRENT_BATCH_COUNT = 3;

// A deactivation hands over only the leads that exist by then.
const findAssigneeId = async (context, { assigneeId }) =>
  assigneeId && (await findActiveUser(context, assigneeId)) ? assigneeId : null;

const importBatch = async (context, contactImport, batchNumber) => {
  const { id, kind, leadStatus } = contactImport;
  const batch = await lockPendingBatch(context, id, batchNumber);
  if (!batch) {
    return;
  }
  const newRowNumbers = new Set(batch.newRowNumbers);
  // Contacts can have been added since the preview.
  const rows = await markExistingContacts(
    context,
    kind,
    unpackRows(batch.packedRows).filter(row =>
      newRowNumbers.has(row.rowNumber),
    ),
  );
  const [skippedRows, newRows] = partition(rows, 'problem');
  const assigneeId = await findAssigneeId(context, contactImport);
  const records = newRows.map(row =>
    buildImportedRecord(context, row.contact, { kind, leadStatus, assigneeId }),
  );
  await insertRows(context.db, kind, records);
  await insertSkippedRows(context, id, skippedRows);
  await completeBatch(context, id, {
    batchNumber,
    recordIds: records.map(record => record.id),
    skippedCount: skippedRows.length,
  });
};

export const importRemainingBatches = async (taskContext, { importId }) => {
  const contactImport = await getRecord(
    taskContext,
    importCollection,
    importId,
  );
  if (contactImport.status !== 'running') {
    return;
  }
  const batchNumbers = await listPendingBatchNumbers(taskContext, importId);
  const importBatches = async () => {
    while (batchNumbers.length > 0) {
      const batchNumber = batchNumbers.shift();
      await runInTransaction(taskContext, context =>
        importBatch(context, contactImport, batchNumber),
      );
    }
  };
  // The next import starts when this task ends, so it must not end while a batch is in progress.
  const results = await Promise.allSettled(
    times(CONCURRENT_BATCH_COUNT, importBatches),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  await runInTransaction(taskContext, context =>
    updateRow(context, 'imports', importId, { status: 'done' }),
  );
  // Until autovacuum notices the new rows, lists would be planned for the company's former size.
  await taskContext.db.execute(
    sql`ANALYZE (SKIP_LOCKED) ${raw(contactImport.kind)}`,
  );
};

/** Imports a single batch at once, and a larger sheet in the background. */
export const commitImport = async (context, importId) => {
  const draft = await lockRecord(context, importCollection, importId);
  if (draft.status !== 'draft') {
    return draft;
  }
  if (draft.ambiguousDate && !draft.dateOrder) {
    throw new InputError({
      dateOrder: `Dates like ${draft.ambiguousDate} can be read two ways. Choose month first or day first.`,
    });
  }
  if (draft.kind === 'leads' && draft.assigneeId) {
    await getActiveUser(context, draft.assigneeId, 'assigneeId');
  }
  await acquireLock(context.db, `import:${context.company.id}`);
  const batchNumbers = await listPendingBatchNumbers(context, draft.id);
  const isQueued = batchNumbers.length > 1 || (await hasRunningImport(context));
  if (isQueued) {
    await queueTask(
      context,
      'importRemainingBatches',
      { importId: draft.id },
      { queueName: 'imports' },
    );
  } else {
    await importBatch(context, draft, batchNumbers[0]);
  }
  await updateRow(context, 'imports', draft.id, {
    status: isQueued ? 'running' : 'done',
    previewContacts: [],
  });
  return getRecord(context, importCollection, draft.id);
};
