// Turns staged rows into records, one transaction per batch, so that progress shows and a restart resumes.
import pick from 'lodash-es/pick.js';
import sql from 'sql-template-tag';
import { buildSearchText } from '../../domain/search.js';
import { clampToPast } from '../../domain/time.js';
import { InputError } from '../../domain/validation.js';
import { getRecord, lockRecord } from '../access/records.js';
import { queueTask } from '../background/queue.js';
import { runInTransaction } from '../database/database.js';
import {
  acquireLock,
  insertRows,
  lockRow,
  updateRow,
} from '../database/rows.js';
import { deleteFiles } from '../files/fileStore.js';
import { deriveLeadColumns } from '../leads/leadQueries.js';
import importCollection from './importCollection.js';
import { IMPORT_BATCH_SIZE } from './importDrafts.js';
import {
  markExistingContacts,
  saveRowResults,
  selectPendingRows,
} from './importQueries.js';

const buildCustomerRow = ({ company, now }, { recordId, contact }) => {
  const hasPin = contact.lat !== null && contact.lng !== null;
  return {
    ...pick(contact, ['name', 'phone', 'email', 'address', 'notes']),
    companyId: company.id,
    id: recordId,
    lat: hasPin ? contact.lat : null,
    lng: hasPin ? contact.lng : null,
    searchText: buildSearchText(contact),
    createdAt: clampToPast(contact.createdAt, now),
  };
};

const buildLeadRow = (context, row, { leadStatus, assigneeId }) => {
  const lead = {
    ...buildCustomerRow(context, row),
    source: row.contact.source,
    issue: row.contact.issue ?? '',
    status: leadStatus,
    lostReason: leadStatus === 'lost' ? 'Imported as lost' : null,
    assigneeId,
    readAt: context.now,
  };
  return { ...lead, ...deriveLeadColumns(lead, context.now) };
};

const ROW_BUILDERS = { customers: buildCustomerRow, leads: buildLeadRow };

/** Resolves to true when rows remain. */
const importNextBatch = async (context, importId) => {
  // Two imports of one file must not both find a contact missing.
  await acquireLock(context.db, `import:${context.company.id}`);
  const contactImport = await lockRow(context, 'imports', importId);
  const { kind, importedCount, skippedCount } = contactImport;
  const pendingRows = await selectPendingRows(
    context,
    contactImport,
    IMPORT_BATCH_SIZE,
  );
  if (pendingRows.length > 0) {
    const rows = await markExistingContacts(context, kind, pendingRows);
    const newRows = rows.filter(row => !row.problem);
    await insertRows(
      context.db,
      kind,
      newRows.map(row => ROW_BUILDERS[kind](context, row, contactImport)),
    );
    await saveRowResults(context, importId, rows);
    await updateRow(context, 'imports', importId, {
      lastImportedRow: rows.at(-1).rowNumber,
      importedCount: importedCount + newRows.length,
      skippedCount: skippedCount + rows.length - newRows.length,
    });
  }
  const hasMoreRows = pendingRows.length === IMPORT_BATCH_SIZE;
  if (!hasMoreRows && contactImport.status === 'running') {
    await updateRow(context, 'imports', importId, { status: 'done' });
  }
  return hasMoreRows;
};

export const importRemainingBatches = async (taskContext, { importId }) => {
  let hasMoreRows = true;
  while (hasMoreRows) {
    hasMoreRows = await runInTransaction(taskContext, context =>
      importNextBatch(context, importId),
    );
  }
  // Until autovacuum notices the new rows, lists would be planned for the company's former size.
  await taskContext.db.execute(sql`ANALYZE (SKIP_LOCKED) leads, customers`);
};

/** Imports the first batch at once, and the rest in the background. */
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
  const { fileId } = await lockRow(context, 'imports', draft.id);
  await updateRow(context, 'imports', draft.id, {
    status: 'running',
    fileId: null,
  });
  await deleteFiles(context, [fileId]);
  if (await importNextBatch(context, draft.id)) {
    await queueTask(context, 'importRemainingBatches', { importId: draft.id });
  }
  return getRecord(context, importCollection, draft.id);
};
