// Writes CSV that a spreadsheet opens as UTF-8, and in which no cell runs as a formula.
import Papa from 'papaparse';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

// Excel assumes a legacy code page unless the file starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// Negative amounts are exempt, so that they can be summed.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** `rows` is an array of cell arrays. A cell that could be a formula gets a leading apostrophe. */
export const formatCsvRows = rows =>
  rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;

/** Returns a whole file. To stream one, follow `formatCsv(header, [])` with formatCsvRows chunks. */
export const formatCsv = (header, rows) =>
  BYTE_ORDER_MARK + formatCsvRows([header, ...rows]);
