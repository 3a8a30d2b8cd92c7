// Uploading a file and correcting its settings. Both stage every row, so the preview's counts are exact.
import { gunzipSync } from 'node:zlib';
import Piscina from 'piscina';
import sql from 'sql-template-tag';
import { importSettingsSchema } from '../../domain/imports.js';
import {
  InputError,
  validateInput,
  validatePatch,
} from '../../domain/validation.js';
import { getRecord, lockRecord } from '../access/records.js';
import { insertRow, insertRows, lockRow, updateRow } from '../database/rows.js';
import { deleteFiles, readFile, saveFile } from '../files/fileStore.js';
import { HttpError } from '../http/errors.js';
import { getActiveUser } from '../team/userQueries.js';
import importCollection from './importCollection.js';
import { markExistingContacts, whereImport } from './importQueries.js';

export const IMPORT_BATCH_SIZE = 1000;
const PLAN_SETTINGS = ['kind', 'mapping', 'dateOrder'];

const planWorkers = new Piscina({
  filename: new URL('./planWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 500,
  resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 8 },
});

const stageRows = async (context, draft, content) => {
  const { invalidFields, packedBatches, ...plan } = await planWorkers.run({
    content,
    filename: draft.filename,
    settings: { ...draft, timeZone: context.company.timeZone },
    batchSize: IMPORT_BATCH_SIZE,
  });
  if (invalidFields) {
    throw new InputError(invalidFields);
  }
  await context.db.execute(
    sql`DELETE FROM import_rows WHERE ${whereImport(context, draft.id)}`,
  );
  const counts = { rowCount: 0, skippedCount: 0 };
  for (const packedBatch of packedBatches) {
    const rows = await markExistingContacts(
      context,
      draft.kind,
      JSON.parse(gunzipSync(packedBatch)),
    );
    await insertRows(
      context.db,
      'import_rows',
      rows.map(row => ({
        ...row,
        companyId: context.company.id,
        importId: draft.id,
      })),
    );
    counts.rowCount += rows.length;
    counts.skippedCount += rows.filter(row => row.problem).length;
  }
  await updateRow(context, 'imports', draft.id, { ...plan, ...counts });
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

export const createImport = async (context, fields, file) => {
  const settings = validateInput(importSettingsSchema, fields);
  if (!file?.content.length) {
    throw new InputError({
      file: 'Choose a CSV or XLSX file that has rows in it.',
    });
  }
  await assertAssignee(context, settings);
  const draft = await insertRow(context.db, 'imports', {
    ...settings,
    companyId: context.company.id,
    filename: file.filename.slice(-200),
    fileId: await saveFile(context, {
      contentType: 'application/octet-stream',
      content: file.content,
    }),
    createdAt: context.now,
  });
  await stageRows(context, draft, file.content);
  return getRecord(context, importCollection, draft.id);
};

export const updateImport = async (context, importId, input) => {
  const draft = await lockDraft(context, importId);
  const changes = validatePatch(importSettingsSchema, draft, input);
  await assertAssignee(context, changes);
  await updateRow(context, 'imports', draft.id, changes);
  if (PLAN_SETTINGS.some(setting => setting in changes)) {
    await stageRows(
      context,
      { ...draft, ...changes },
      (await readFile(context, draft.fileId)).content,
    );
  }
  return getRecord(context, importCollection, draft.id);
};

export const deleteImportDraft = async (context, importId) => {
  const draft = await lockDraft(context, importId);
  await context.db.execute(
    sql`DELETE FROM imports WHERE company_id = ${context.company.id} AND id = ${draft.id}`,
  );
  await deleteFiles(context, [draft.fileId]);
};
