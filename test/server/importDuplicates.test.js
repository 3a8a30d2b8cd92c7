import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { listValues, planFile, planFixture } from '../support/importPlans.js';

test('a repeated person is reported as a duplicate', async () => {
  assert.deepEqual((await planFixture('facebook-lead-ads.csv')).problems, [
    'Duplicate of row 3',
  ]);
});

const CONTACT_HEADER = ['Name', 'Phone', 'Email', 'Address'];
const planRows = rows => planFile(Papa.unparse([CONTACT_HEADER, ...rows]));
const overlappingRowsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom('Ann Lee', 'Bo Lee'),
    fc.constantFrom('', '5125550101', '5125550102'),
    fc.constantFrom('', 'lee@example.com', 'office@example.com'),
    fc.constantFrom('', '9 Elm St', '4 Oak St'),
  ),
  { minLength: 2, maxLength: 12 },
);

test('a row without an address is a duplicate of a later row that has one', async () => {
  const plan = await planRows([
    ['Ann Lee', '5125550101', '', ''],
    ['Ann Lee', '5125550101', '', '9 Elm St'],
  ]);
  assert.deepEqual(plan.problems, ['Duplicate of row 3']);
});

test('every address of a person is kept', () =>
  fc.assert(
    fc.asyncProperty(overlappingRowsArbitrary, async rows => {
      const collectProperties = contacts =>
        new Set(
          contacts
            .filter(({ address }) => address)
            .map(({ name, address }) => `${name}, ${address}`),
        );
      assert.deepEqual(
        collectProperties((await planRows(rows)).contacts),
        collectProperties(
          rows.map(([name, , , address]) => ({ name, address })),
        ),
      );
    }),
    { seed: 1 },
  ));

test('the order of rows does not change which contacts are kept', () =>
  fc.assert(
    fc.asyncProperty(overlappingRowsArbitrary, async rows => {
      const listContacts = ({ contacts }) =>
        contacts.map(contact => JSON.stringify(contact)).sort();
      assert.deepEqual(
        listContacts(await planRows(rows.toReversed())),
        listContacts(await planRows(rows)),
      );
    }),
    { seed: 1 },
  ));

test('different people who share an e-mail stay apart', async () => {
  const plan = await planFile(
    'Name,Email\nAnn Lee,lee@example.com\nBo Lee,lee@example.com',
  );
  assert.deepEqual(listValues(plan, 'name'), ['Ann Lee', 'Bo Lee']);
});
