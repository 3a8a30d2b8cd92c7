// Works out what importing a sheet would do, without the database.
import isEqual from 'lodash-es/isEqual.js';
import memoize from 'lodash-es/memoize.js';
import range from 'lodash-es/range.js';
import { MAX_IMPORT_ROWS } from '../../domain/imports.js';
import { InputError } from '../../domain/validation.js';
import { findHeaderRowIndex, matchColumn } from './columnMatching.js';
import { createContactIndex } from './contactIndex.js';
import { createContactReader, findContactProblem } from './contactRows.js';
import { createDateParser, inferDateOrder } from './importDates.js';
import { createFileError, TOO_MANY_ROWS_MESSAGE } from './spreadsheet.js';

const MAX_SAMPLE_LENGTH = 80;

const splitSheet = sheetRows => {
  const filledRows = sheetRows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(row => row.cells.some(Boolean));
  const headerIndex =
    filledRows.length > 0
      ? findHeaderRowIndex(filledRows.map(row => row.cells))
      : -1;
  const headers = filledRows[headerIndex]?.cells ?? [];
  // Paginated reports and joined exports repeat their header.
  const dataRows = filledRows
    .slice(headerIndex + 1)
    .filter(row => !isEqual(row.cells, headers));
  if (dataRows.length === 0) {
    throw createFileError('That file has no rows to import.');
  }
  if (dataRows.length > MAX_IMPORT_ROWS) {
    throw createFileError(TOO_MANY_ROWS_MESSAGE);
  }
  return { headers, dataRows };
};

const describeColumns = ({ headers, dataRows }, mapping) => {
  const columnCount = dataRows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    headers.length,
  );
  if (mapping && mapping.length !== columnCount) {
    throw new InputError({
      mapping: `Mapping must have a field for each of the ${columnCount} columns.`,
    });
  }
  return range(columnCount).map(index => ({
    header: headers[index]?.slice(0, 200) || `Column ${index + 1}`,
    field: mapping?.[index] ?? matchColumn(headers[index] ?? ''),
    sample:
      dataRows
        .find(row => row.cells[index])
        ?.cells[index].slice(0, MAX_SAMPLE_LENGTH)
        .toWellFormed() ?? '',
  }));
};

// Empties `dataRows`, so that the sheet's memory is freed as the contact index grows.
function* planRows(dataRows, readContact) {
  const contactIndex = createContactIndex();
  dataRows.reverse();
  while (dataRows.length > 0) {
    const { rowNumber, cells } = dataRows.pop();
    const contact = readContact(cells);
    const firstRowNumber = contactIndex.findMatch(contact);
    const problem =
      findContactProblem(contact) ??
      (firstRowNumber ? `Duplicate of row ${firstRowNumber}` : null);
    if (!problem) {
      contactIndex.addContact(contact, rowNumber);
    }
    yield { rowNumber, cells, contact, problem };
  }
}

/** Returns `{ columns, ambiguousDate, rows }`. `rows` iterates over `{ rowNumber, cells, contact, problem }`. */
export const planImport = (
  sheetRows,
  { kind, mapping, dateOrder, timeZone },
) => {
  const sheet = splitSheet(sheetRows);
  const columns = describeColumns(sheet, mapping);
  const dateIndex = columns.findIndex(column => column.field === 'createdAt');
  const inferred = inferDateOrder(
    sheet.dataRows.map(row => row.cells[dateIndex] ?? ''),
  );
  const resolvedOrder = inferred.dateOrder ?? dateOrder;
  const parseDate = resolvedOrder
    ? memoize(createDateParser(resolvedOrder, timeZone))
    : () => null;
  return {
    columns,
    ambiguousDate: inferred.ambiguousDate,
    rows: planRows(
      sheet.dataRows,
      createContactReader(columns, { kind, parseDate }),
    ),
  };
};
