// Uploading a file and correcting its settings. Both stage every row, so the preview's counts are exact.
import has from 'lodash-es/has.js';
import partition from 'lodash-es/partition.js';
import sumBy from 'lodash-es/sumBy.js';
import sql from 'sql-template-tag';
import { importSettingsSchema } from '../../domain/imports.js';
import {
  InputError,
  validateInput,
  validatePatch,
} from '../../domain/validation.js';
import { getRecord, lockRecord } from '../access/records.js';
import { insertRow, lockRow, updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { getActiveUser } from '../team/userQueries.js';
import { applyMapping } from './columnMatching.js';
import { markExistingContacts } from './existingContacts.js';
import importCollection, { PREVIEW_ROW_COUNT } from './importCollection.js';
import {
  insertBatch,
  insertSkippedRows,
  removeStagedRows,
} from './importQueries.js';
import { planImportOnWorker, readSpreadsheetOnWorker } from './workerPools.js';
import { unpackRows } from './rowBatches.js';

const PLAN_SETTINGS = ['kind', 'mapping', 'dateOrder'];

export const needsPlanning = changes =>
  PLAN_SETTINGS.some(setting => has(changes, setting));

/** Resolves to `{ rowCount, skippedCount, previewContacts }`. */
const stageBatch = async (context, { id, kind }, batchNumber, packedRows) => {
  const rows = await markExistingContacts(
    context,
    kind,
    unpackRows(packedRows),
  );
  const [skippedRows, newRows] = partition(rows, 'problem');
  const newRowNumbers = newRows.map(row => row.rowNumber);
  await Promise.all([
    insertBatch(context, id, { batchNumber, packedRows, newRowNumbers }),
    insertSkippedRows(context, id, skippedRows),
  ]);
  return {
    rowCount: rows.length,
    skippedCount: skippedRows.length,
    previewContacts: newRows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(row => row.contact),
  };
};

const stageSheet = async (context, draft, sheet) => {
  const { id, kind, mapping, dateOrder } = draft;
  const columns = applyMapping(sheet.columns, mapping);
  const batches = [];
  const { ambiguousDate } = await planImportOnWorker(
    context,
    {
      sheet: { ...sheet, columns },
      settings: { kind, dateOrder, timeZone: context.company.timeZone },
    },
    async packedRows => {
      batches.push(
        await stageBatch(context, draft, batches.length, packedRows),
      );
    },
  );
  await updateRow(context, 'imports', id, {
    columns,
    ambiguousDate,
    rowCount: sumBy(batches, 'rowCount'),
    skippedCount: sumBy(batches, 'skippedCount'),
    previewContacts: batches
      .flatMap(batch => batch.previewContacts)
      .slice(0, PREVIEW_ROW_COUNT),
  });
};

const lockDraft = async (context, importId) => {
  const { id, status } = await lockRecord(context, importCollection, importId);
  if (status !== 'draft') {
    throw new HttpError(
      409,
      'already_imported',
      'This file has already been imported.',
    );
  }
  return lockRow(context, 'imports', id);
};

const assertAssignee = (context, { assigneeId }) =>
  assigneeId && getActiveUser(context, assigneeId, 'assigneeId');

/** Resolves to `{ settings, filename, sheet }`. Call it before opening a transaction. */
export const readImportUpload = async (context, fields, file) => {
  const settings = validateInput(importSettingsSchema, fields);
  if (!file?.content.length) {
    throw new InputError({
      file: 'Choose a CSV or XLSX file that has rows in it.',
    });
  }
  return {
    settings,
    filename: file.filename.slice(-200).toWellFormed(),
    sheet: await readSpreadsheetOnWorker(context, file),
  };
};

export const createImport = async (context, { settings, filename, sheet }) => {
  await assertAssignee(context, settings);
  const draft = await insertRow(context.db, 'imports', {
    ...settings,
    companyId: context.company.id,
    filename,
    createdAt: context.now,
  });
  await stageSheet(context, draft, sheet);
  return getRecord(context, importCollection, draft.id);
};

export const updateImport = async (context, importId, input) => {
  const draft = await lockDraft(context, importId);
  const changes = validatePatch(importSettingsSchema, draft, input);
  await assertAssignee(context, changes);
  await updateRow(context, 'imports', draft.id, changes);
  if (needsPlanning(changes)) {
    await stageSheet(
      context,
      { ...draft, ...changes },
      {
        columns: draft.columns,
        packedBatches: await removeStagedRows(context, draft.id),
      },
    );
  }
  return getRecord(context, importCollection, draft.id);
};

export const deleteImportDraft = async (context, importId) => {
  const draft = await lockDraft(context, importId);
  await context.db.execute(
    sql`DELETE FROM imports WHERE company_id = ${context.company.id} AND id = ${draft.id}`,
  );
};
