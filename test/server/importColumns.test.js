import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchColumn } from '../../server/imports/columnMatching.js';
import { listValues, planFile, planFixture } from '../support/importPlans.js';

const FIXTURE_EXPECTATIONS = [
  ['jobber.csv', 'name', ['Marisol Vega', 'Theo Brandt', 'Theo Brandt']],
  [
    'jobber.csv',
    'address',
    [
      '418 Pecan Hollow Dr, Austin, Texas 78745',
      '92 Quarry Ridge Rd, Austin, Texas 78731',
      '14 Alder Ct, Unit B, Austin, Texas 78702',
    ],
  ],
  [
    'jobber.csv',
    'createdAt',
    [
      '2026-09-25T05:00:00.000Z',
      '2026-10-03T05:00:00.000Z',
      '2026-10-03T05:00:00.000Z',
    ],
  ],
  [
    'housecall-pro.csv',
    'address',
    [
      '1507 Larkspur Ln, Hackensack, NJ 07601',
      '6 Sycamore Bend, Teaneck, NJ 07666',
    ],
  ],
  ['housecall-pro.csv', 'phone', ['+12015550114', '+12015550115']],
  ['google-contacts.csv', 'name', ['Thảo Nguyễn', 'Walter Ames']],
  ['google-contacts.csv', 'phone', ['+17135550116', '+17135550118']],
  ['google-contacts.csv', 'email', ['thao@example.com', null]],
  ['outlook.csv', 'name', ['José Muñoz', 'Renée O’Dell']],
  ['quickbooks.csv', 'name', ['Priya Nair', 'Owen Pruitt']],
  [
    'quickbooks.csv',
    'address',
    ['720 Juniper St, Denver CO 80220', '41 Foothill Pl, Golden CO 80401'],
  ],
  ['facebook-lead-ads.csv', 'phone', ['+15125550142', '+15125550124']],
];

for (const [filename, field, expectedValues] of FIXTURE_EXPECTATIONS) {
  test(`${filename} yields the expected ${field} values`, async () => {
    assert.deepEqual(
      listValues(await planFixture(filename), field),
      expectedValues,
    );
  });
}

test('a second phone and e-mail are kept in the notes', async () => {
  const { contacts } = await planFixture('google-contacts.csv');
  assert.match(contacts[0].notes, /713-555-0117.*thao\.n@example\.org/s);
});

test('an unmatched column is kept in the notes', async () => {
  const { contacts } = await planFixture('facebook-lead-ads.csv');
  assert.match(
    contacts[0].notes,
    /what_is_wrong_with_your_roof\?: missing_shingles/,
  );
});

test('an invalid phone is kept in the notes', async () => {
  const plan = await planFile(
    'Name,Phone,Email\nAnn Lee,555-01,lee@example.com',
  );
  assert.deepEqual(listValues(plan, 'notes'), ['Phone: 555-01']);
});

test('the service address is preferred to the billing address', async () => {
  const plan = await planFile(
    'Name,Billing Street,Billing City,Service Street,Service City\nAnn Lee,PO Box 4,Dallas,9 Elm St,Waco',
  );
  assert.deepEqual(listValues(plan, 'address'), ['9 Elm St, Waco']);
});

test('a file with no header keeps its first row as data', async () => {
  const { columns } = await planFile(
    'Ann Lee,512-555-0101\nBo Lee,512-555-0102',
  );
  assert.deepEqual(columns[0], {
    header: 'Column 1',
    field: 'extra',
    sample: 'Ann Lee',
  });
});

test('a repeated header row is not a contact', async () => {
  const plan = await planFile(
    'Name,Address\nAnn,9 Elm St\nName,Address\nBo,8 Elm St',
  );
  assert.deepEqual(listValues(plan, 'name'), ['Ann', 'Bo']);
});

test('N/A is not an address', async () => {
  const plan = await planFile('Name,Phone,Address\nAnn Lee,5125550101,N/A');
  assert.deepEqual(listValues(plan, 'address'), ['']);
});

test('of two phones joined by a slash the first is used', async () => {
  const plan = await planFile('Name,Phone\nAnn Lee,512/555-0101/512-555-0102');
  assert.deepEqual(listValues(plan, 'phone'), ['+15125550101']);
});

test('abbreviated and compound headers are matched', () => {
  assert.deepEqual(
    [
      'Location Address',
      'Addr',
      'ST',
      'State/Region',
      'Zip+4',
      'Create Date',
    ].map(matchColumn),
    ['street', 'street', 'state', 'state', 'zip', 'createdAt'],
  );
});

test('headers that say whose detail a column holds are matched', () => {
  assert.deepEqual(
    [
      'Primary Contact: Name',
      'Insured Name',
      'Homeowner Phone',
      'Phone (Mobile)',
      'Client Email',
      'Loss Address',
      'Job Site Address',
    ].map(matchColumn),
    ['name', 'name', 'phone', 'phone', 'email', 'street', 'street'],
  );
});

test('a salesperson’s or an adjuster’s column is not taken for the contact’s', () => {
  assert.deepEqual(
    ['Owner Name', 'Sales Rep Email', 'Adjuster Phone'].map(matchColumn),
    ['extra', 'extra', 'extra'],
  );
});

test('a totals row is not imported, even when its sum looks like a phone number', async () => {
  const plan = await planFile(
    'Name,Phone\nAnn Lee,5125550101\nTotal,5125550101',
  );
  assert.deepEqual(plan.problems, ['A total, not a person']);
});

for (const [text, expectedPhone] of [
  ['5,125,550,101', '+15125550101'],
  ['5.125550101E+09', '+15125550101'],
  ['1.5125550101E10', '+15125550101'],
  ['5.12555E+09', null],
]) {
  test(`the phone ${text} reads as ${expectedPhone}`, async () => {
    const plan = await planFile(`Name,Phone,Address\nAnn,"${text}",9 Elm St`);
    assert.deepEqual(listValues(plan, 'phone'), [expectedPhone]);
  });
}

test('a NUL character, which PostgreSQL cannot store, is removed', async () => {
  const plan = await planFile('Name,Phone\nAnn\0 Lee,5125550101');
  assert.deepEqual(listValues(plan, 'name'), ['Ann Lee']);
});

test('coordinates with a decimal comma are read', async () => {
  const { contacts } = await planFile(
    'Name;Phone;Lat;Lng\nAnn;5125550101;31,549;-97,1467',
  );
  assert.deepEqual([contacts[0].lat, contacts[0].lng], [31.549, -97.1467]);
});
