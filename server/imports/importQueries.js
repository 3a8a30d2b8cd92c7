// SQL for an import's batches and skipped rows.
import sql from 'sql-template-tag';
import { insertRows } from '../database/rows.js';

// Small enough that formatting one page does not delay other requests.
const DOWNLOAD_PAGE_SIZE = 500;

export const whereImport = ({ company }, importId) =>
  sql`company_id = ${company.id} AND import_id = ${importId}`;

export const insertBatch = (
  { db, company },
  importId,
  { batchNumber, packedRows, newRowNumbers },
) =>
  db.execute(sql`
    INSERT INTO import_batches (company_id, import_id, batch_number, packed_rows, new_row_numbers)
    VALUES (${company.id}, ${importId}, ${batchNumber}, ${packedRows}, ${newRowNumbers})`);

export const insertSkippedRows = ({ db, company }, importId, rows) =>
  insertRows(
    db,
    'skipped_import_rows',
    rows.map(({ rowNumber, contact, problem, cells }) => ({
      companyId: company.id,
      importId,
      rowNumber,
      name: contact.name,
      problem,
      cells,
    })),
  );

/** Deletes a draft's batches and skipped rows. Resolves to the packed batches, in order. */
export const removeStagedRows = async (context, importId) => {
  const batches = await context.db.queryRows(sql`
    WITH skipped_rows AS (DELETE FROM skipped_import_rows WHERE ${whereImport(context, importId)}),
      batches AS (DELETE FROM import_batches WHERE ${whereImport(context, importId)} RETURNING batch_number, packed_rows)
    SELECT packed_rows FROM batches ORDER BY batch_number`);
  return batches.map(batch => batch.packedRows);
};

export const hasRunningImport = async ({ db, company }) =>
  Boolean(
    await db.queryRow(
      sql`SELECT id FROM imports WHERE company_id = ${company.id} AND status = 'running' LIMIT 1`,
    ),
  );

export const listPendingBatchNumbers = async (context, importId) => {
  const batches = await context.db.queryRows(sql`
    SELECT batch_number FROM import_batches
    WHERE ${whereImport(context, importId)} AND record_ids IS NULL ORDER BY batch_number`);
  return batches.map(batch => batch.batchNumber);
};

/** Resolves to null when the batch has been imported. */
export const lockPendingBatch = (context, importId, batchNumber) =>
  context.db.queryRow(sql`
    SELECT packed_rows, new_row_numbers FROM import_batches
    WHERE ${whereImport(context, importId)} AND batch_number = ${batchNumber} AND record_ids IS NULL FOR UPDATE`);

export const completeBatch = (
  context,
  importId,
  { batchNumber, recordIds, skippedCount },
) =>
  context.db.execute(sql`
    WITH batch AS (
      UPDATE import_batches SET packed_rows = NULL, new_row_numbers = NULL, record_ids = ${recordIds}
      WHERE ${whereImport(context, importId)} AND batch_number = ${batchNumber})
    UPDATE imports SET imported_count = imported_count + ${recordIds.length}, skipped_count = skipped_count + ${skippedCount}
    WHERE company_id = ${context.company.id} AND id = ${importId}`);

/** Yields pages of `[rowNumber, problem, ...cells]`. */
export async function* generateSkippedRows(context, importId) {
  let rows = [];
  do {
    rows = await context.db.queryRows(sql`
      SELECT row_number, problem, cells FROM skipped_import_rows
      WHERE ${whereImport(context, importId)} AND row_number > ${rows.at(-1)?.rowNumber ?? 0}
      ORDER BY row_number LIMIT ${DOWNLOAD_PAGE_SIZE}`);
    yield rows.map(({ rowNumber, problem, cells }) => [
      rowNumber,
      problem,
      ...cells,
    ]);
  } while (rows.length === DOWNLOAD_PAGE_SIZE);
}
