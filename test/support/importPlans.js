// Reads and plans a contact file in this process, without a server.
import { applyMapping } from '../../server/imports/columnMatching.js';
import { planImport } from '../../server/imports/importPlan.js';
import { unpackRows } from '../../server/imports/rowBatches.js';
import { readSpreadsheet } from '../../server/imports/spreadsheet.js';
import { readContactFixture } from './imports.js';

export const planFile = async (content, filename = 'contacts.csv') => {
  const sheet = await readSpreadsheet(Buffer.from(content), filename);
  const columns = applyMapping(sheet.columns, null);
  const rows = [];
  const { ambiguousDate } = planImport(
    { ...sheet, columns },
    { kind: 'customers', timeZone: 'America/Chicago' },
    packedRows => rows.push(...unpackRows(packedRows)),
  );
  return {
    columns,
    ambiguousDate,
    contacts: rows.filter(row => !row.problem).map(row => row.contact),
    problems: rows.map(row => row.problem).filter(Boolean),
  };
};

export const planFixture = filename => planFile(readContactFixture(filename));
export const listValues = ({ contacts }, field) =>
  contacts.map(contact => contact[field]);
