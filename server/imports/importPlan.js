// Works out what importing a sheet would do, without the database.
import sortBy from 'lodash-es/sortBy.js';
import { createContactIndex, identifyContact } from './contactIndex.js';
import { createContactReader, findContactProblem } from './contactRows.js';
import { createDateParser, inferDateOrder } from './importDates.js';
import { packRows, unpackRows } from './rowBatches.js';

const listDateValues = ({ columns, packedBatches }) => {
  const dateIndex = columns.findIndex(column => column.field === 'createdAt');
  return dateIndex === -1
    ? []
    : packedBatches.flatMap(packedRows =>
        unpackRows(packedRows).map(row => row.cells[dateIndex] ?? ''),
      );
};

/** Returns a Map from each duplicate's row number to its problem. */
const findDuplicates = identities => {
  const contactIndex = createContactIndex();
  const problemsByRowNumber = new Map();
  // The most complete row is kept, wherever it is in the sheet.
  for (const identity of sortBy(identities, [
    ({ address }) => !address,
    ({ channels }) => -channels.length,
    ({ channels }) => channels.join(),
  ])) {
    const keptRowNumber = contactIndex.findMatch(identity);
    if (keptRowNumber) {
      problemsByRowNumber.set(
        identity.rowNumber,
        `Duplicate of row ${keptRowNumber}`,
      );
    } else {
      contactIndex.addContact(identity, identity.rowNumber);
    }
  }
  return problemsByRowNumber;
};

/** Returns the batch with each row's `contact` and `problem`, and the identities of its valid rows. */
const readBatch = (packedRows, readContact) => {
  const rows = unpackRows(packedRows).map(({ rowNumber, cells }) => {
    const contact = readContact(cells);
    return { rowNumber, cells, contact, problem: findContactProblem(contact) };
  });
  return {
    packedRows: packRows(rows),
    identities: rows
      .filter(row => !row.problem)
      .map(({ rowNumber, contact }) => ({
        rowNumber,
        ...identifyContact(contact),
      })),
  };
};

const markDuplicates = ({ packedRows, identities }, problemsByRowNumber) => {
  if (!identities.some(({ rowNumber }) => problemsByRowNumber.has(rowNumber))) {
    return packedRows;
  }
  return packRows(
    unpackRows(packedRows).map(row => ({
      ...row,
      problem: problemsByRowNumber.get(row.rowNumber) ?? row.problem,
    })),
  );
};

/** `sheet` is `{ columns, packedBatches }`. Calls `onBatch(packedRows)` with each planned batch, and returns `{ ambiguousDate }`. */
export const planImport = (sheet, { kind, dateOrder, timeZone }, onBatch) => {
  const inferred = inferDateOrder(listDateValues(sheet));
  const resolvedOrder = inferred.dateOrder ?? dateOrder;
  const parseDate = resolvedOrder
    ? createDateParser(resolvedOrder, timeZone)
    : () => null;
  const readContact = createContactReader(sheet.columns, { kind, parseDate });
  const batches = sheet.packedBatches.map(packedRows =>
    readBatch(packedRows, readContact),
  );
  const problemsByRowNumber = findDuplicates(
    batches.flatMap(batch => batch.identities),
  );
  for (const batch of batches) {
    onBatch(markDuplicates(batch, problemsByRowNumber));
  }
  return { ambiguousDate: inferred.ambiguousDate };
};
