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

/** Returns the batches with each row's `contact` and `problem`, and the identities of the valid rows. */
const readContacts = (packedBatches, readContact) => {
  const identities = [];
  const readRow = ({ rowNumber, cells }) => {
    const contact = readContact(cells);
    const problem = findContactProblem(contact);
    if (!problem) {
      identities.push({ rowNumber, ...identifyContact(contact) });
    }
    return { rowNumber, cells, contact, problem };
  };
  const contactBatches = packedBatches.map(packedRows =>
    packRows(unpackRows(packedRows).map(readRow)),
  );
  return { contactBatches, identities };
};

/** `sheet` is `{ columns, packedBatches }`. Calls `onBatch(packedRows)` with each planned batch, and returns `{ ambiguousDate }`. */
export const planImport = (sheet, { kind, dateOrder, timeZone }, onBatch) => {
  const inferred = inferDateOrder(listDateValues(sheet));
  const resolvedOrder = inferred.dateOrder ?? dateOrder;
  const parseDate = resolvedOrder
    ? createDateParser(resolvedOrder, timeZone)
    : () => null;
  const { contactBatches, identities } = readContacts(
    sheet.packedBatches,
    createContactReader(sheet.columns, { kind, parseDate }),
  );
  const duplicateProblems = findDuplicates(identities);
  const markDuplicate = row => ({
    ...row,
    problem: duplicateProblems.get(row.rowNumber) ?? row.problem,
  });
  for (const packedRows of contactBatches) {
    onBatch(packRows(unpackRows(packedRows).map(markDuplicate)));
  }
  return { ambiguousDate: inferred.ambiguousDate };
};
