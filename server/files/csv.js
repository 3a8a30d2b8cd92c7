// Writes CSV that a spreadsheet opens as UTF-8, and in which no cell runs as a formula.
import Papa from 'papaparse';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

// Excel assumes a legacy code page unless the file starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// Negative amounts are exempt, so that they can be summed.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
// A spreadsheet drops leading zeros and rounds long numbers, such as check and claim numbers.
const LOSSY_NUMBER_PATTERN = /^(0\d+|\d{12,})$/;
const ESCAPE_PATTERN = new RegExp(
  `${FORMULA_PATTERN.source}|${LOSSY_NUMBER_PATTERN.source}`,
);

/** `rows` is an array of cell arrays. Text that a spreadsheet would run or alter gets a leading apostrophe. */
export const formatCsvRows = rows =>
  rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: ESCAPE_PATTERN })}\r\n`;

/** Returns a whole file. To stream one, follow `formatCsv(header, [])` with formatCsvRows chunks. */
export const formatCsv = (header, rows) =>
  BYTE_ORDER_MARK + formatCsvRows([header, ...rows]);
