// Works out what importing a sheet would do, without the database.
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

const createRowPlanner = readContact => {
  const contactIndex = createContactIndex();
  return ({ rowNumber, cells }) => {
    const contact = readContact(cells);
    const identity = identifyContact(contact);
    const firstRowNumber = contactIndex.findMatch(identity);
    const problem =
      findContactProblem(contact) ??
      (firstRowNumber ? `Duplicate of row ${firstRowNumber}` : null);
    if (!problem) {
      contactIndex.addContact(identity, rowNumber);
    }
    return { rowNumber, cells, contact, problem };
  };
};

/** `sheet` is `{ columns, packedBatches }`. Calls `onBatch(packedRows)` with each planned batch, and returns `{ ambiguousDate }`. */
export const planImport = (sheet, { kind, dateOrder, timeZone }, onBatch) => {
  const inferred = inferDateOrder(listDateValues(sheet));
  const resolvedOrder = inferred.dateOrder ?? dateOrder;
  const parseDate = resolvedOrder
    ? createDateParser(resolvedOrder, timeZone)
    : () => null;
  const planRow = createRowPlanner(
    createContactReader(sheet.columns, { kind, parseDate }),
  );
  for (const packedRows of sheet.packedBatches) {
    onBatch(packRows(unpackRows(packedRows).map(planRow)));
  }
  return { ambiguousDate: inferred.ambiguousDate };
};
