// Reads a CSV or XLSX file as columns and batches of data rows, within the import limits.
import isEqual from 'lodash-es/isEqual.js';
import sumBy from 'lodash-es/sumBy.js';
import times from 'lodash-es/times.js';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../domain/imports.js';
import { findHeaderRowIndex } from './columnMatching.js';
import { createFileError } from './fileErrors.js';
import { packRows } from './rowBatches.js';

// Excel can save all 1,048,576 rows of a sheet, however many are empty.
const MAX_PHYSICAL_ROWS = 1100000;
const MAX_BATCH_ROWS = 1000;
const MAX_BATCH_CHARACTERS = 200000;
const MAX_HEADER_LENGTH = 200;
const MAX_SAMPLE_LENGTH = 80;
const NO_HEADER = { rowNumber: 0, cells: [] };
const TOO_MANY_ROWS_MESSAGE =
  'That file has more than 50,000 rows. Split it and import each part.';

const toCellText = cell => {
  if (cell instanceof Date) {
    // A workbook date is wall-clock time, with no zone.
    return cell.toISOString().slice(0, 19);
  }
  // Exports protect leading zeros as ="07601" and signs as '+1 512…, and write 78745 as 78745.0.
  return String(cell ?? '')
    .replaceAll('\0', '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '')
    .replace(/^(\d+)\.0$/, '$1')
    .toWellFormed()
    .normalize();
};

/** Calls `onBatch(rows)` with the rows that are not empty. */
const readBatches = async (content, filename, onBatch) => {
  // Every file gets a new thread, which should load only its own format's libraries.
  const { readRows } = /\.xlsx?$/i.test(filename)
    ? await import('./workbookRows.js')
    : await import('./csvRows.js');
  const pendingRows = [];
  let pendingCharacterCount = 0;
  let rowNumber = 0;
  await readRows(content, values => {
    rowNumber += 1;
    if (rowNumber > MAX_PHYSICAL_ROWS) {
      throw createFileError(TOO_MANY_ROWS_MESSAGE);
    }
    if (values.length > MAX_IMPORT_COLUMNS) {
      throw createFileError(
        `That file has more than ${MAX_IMPORT_COLUMNS} columns.`,
      );
    }
    const cells = values.map(toCellText);
    if (cells.some(Boolean)) {
      pendingRows.push({ rowNumber, cells });
      pendingCharacterCount += sumBy(cells, cell => cell.length + 1);
    }
    if (
      pendingRows.length === MAX_BATCH_ROWS ||
      pendingCharacterCount > MAX_BATCH_CHARACTERS
    ) {
      onBatch(pendingRows.splice(0));
      pendingCharacterCount = 0;
    }
  });
  if (pendingRows.length > 0) {
    onBatch(pendingRows);
  }
};

const truncateText = (text, maxLength) =>
  (text ?? '').slice(0, maxLength).toWellFormed();

const describeColumns = (headers, samples) =>
  times(Math.max(headers.length, samples.length), index => ({
    header:
      truncateText(headers[index], MAX_HEADER_LENGTH) || `Column ${index + 1}`,
    sample: truncateText(samples[index], MAX_SAMPLE_LENGTH),
  }));

/** Resolves to `{ columns, packedBatches }`. A column is `{ header, sample }`. */
export const readSpreadsheet = async (content, filename) => {
  const packedBatches = [];
  const samples = [];
  let header;
  let rowCount = 0;
  await readBatches(content, filename, rows => {
    header ??=
      rows[findHeaderRowIndex(rows.map(row => row.cells))] ?? NO_HEADER;
    // Paginated reports and joined exports repeat their header.
    const dataRows = rows.filter(
      row =>
        row.rowNumber > header.rowNumber && !isEqual(row.cells, header.cells),
    );
    rowCount += dataRows.length;
    if (rowCount > MAX_IMPORT_ROWS) {
      throw createFileError(TOO_MANY_ROWS_MESSAGE);
    }
    for (const { cells } of dataRows) {
      cells.forEach((cell, index) => {
        samples[index] ||= cell;
      });
    }
    packedBatches.push(packRows(dataRows));
  });
  if (rowCount === 0) {
    throw createFileError('That file has no rows to import.');
  }
  return { columns: describeColumns(header.cells, samples), packedBatches };
};
