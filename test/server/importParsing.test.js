import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { ZipArchive } from 'archiver';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import moment from 'moment-timezone';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import {
  applyMapping,
  matchColumn,
} from '../../server/imports/columnMatching.js';
import { CSV_CHUNK_BYTES } from '../../server/imports/csvRows.js';
import { createDateParser } from '../../server/imports/importDates.js';
import { planImport } from '../../server/imports/importPlan.js';
import { unpackRows } from '../../server/imports/rowBatches.js';
import { readSpreadsheet } from '../../server/imports/spreadsheet.js';
import { readContactFixture } from '../support/imports.js';

const planFile = async (content, filename = 'contacts.csv') => {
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

const planFixture = filename => planFile(readContactFixture(filename));
const listValues = ({ contacts }, field) =>
  contacts.map(contact => contact[field]);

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

test('dates that can be read two ways are reported', async () => {
  const plan = await planFile('Name,Phone,Date\nAnn Lee,5125550101,03/04/2026');
  assert.equal(plan.ambiguousDate, '03/04/2026');
});

test('an unclosed quote is refused with its row', async () => {
  await assert.rejects(
    planFile('Name,Phone\n"Ann,5125550101\nBo,5125550102'),
    /Row 2 has a stray quotation mark/,
  );
});

test('more than 50,000 rows are refused', async () => {
  await assert.rejects(
    planFile(`Name,Address\n${'A,B\n'.repeat(50001)}`),
    /more than 50,000 rows/,
  );
});

test('a workbook’s numbers and dates read as they display', async () => {
  const workbook = await writeExcelFile([
    ['Name', 'Phone', 'Street', 'Zip', 'Created'],
    [
      'June Okafor',
      2015550114,
      '1507 Larkspur Ln',
      7601,
      { value: new Date('2026-03-04'), format: 'mm/dd/yyyy' },
    ],
  ]).toBuffer();
  const [{ phone, address, createdAt }] = (
    await planFile(workbook, 'contacts.xlsx')
  ).contacts;
  assert.deepEqual(
    [phone, address, createdAt],
    ['+12015550114', '1507 Larkspur Ln, 07601', '2026-03-04T06:00:00.000Z'],
  );
});

test('a workbook that unpacks past the limit is refused', async () => {
  const archive = new ZipArchive({ zlib: { level: 1 } });
  archive
    .append(Buffer.alloc(101 * 1024 * 1024), {
      name: 'xl/worksheets/sheet1.xml',
    })
    .finalize();
  await assert.rejects(
    planFile(await buffer(archive), 'contacts.xlsx'),
    /unpacks to over 100 MB/,
  );
});

test('separator, encoding, letter case, title rows and empty rows do not change the result', async () => {
  const header = [
    'First Name',
    'Last Name',
    'Mobile Phone',
    'E-mail',
    'Address',
  ];
  const rows = [
    [
      'José',
      'Muñoz',
      '505.555.0119',
      'jose@example.com',
      '88 Cañada Rd, Santa Fe, NM',
    ],
    ['Renée', 'O’Dell', '(505) 555-0120', '', '5 Piñon Way'],
  ];
  const expected = (await planFile(Papa.unparse([header, ...rows]))).contacts;
  const variants = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf-8', 'utf-16', 'windows-1252'),
    changeCase: fc.constantFrom('toUpperCase', 'toLowerCase'),
    titleRows: fc.subarray([
      ['Customer list'],
      [''],
      ['Printed January 5, 2027'],
    ]),
    emptyRows: fc.subarray([[''], ['', '', '', '', '']]),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      variants,
      async ({ encoding, changeCase, titleRows, emptyRows, ...csvOptions }) => {
        const text = Papa.unparse(
          [
            ...titleRows,
            header.map(cell => cell[changeCase]()),
            rows[0],
            ...emptyRows,
            rows[1],
          ],
          csvOptions,
        );
        assert.deepEqual(
          (await planFile(iconv.encode(text, encoding))).contacts,
          expected,
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('every common spelling of a date gives that date', () => {
  const parseDate = createDateParser('monthFirst', 'UTC');
  const formats = [
    'M/D/YYYY',
    'MM/DD/YY',
    'MM-DD-YYYY',
    'M.D.YYYY',
    'YYYY-MM-DD',
    'YYYY/MM/DD',
    'MMM D, YYYY',
    'MMMM Do, YYYY',
    'DD-MMM-YY',
    'D MMMM YYYY',
    'dddd, MMMM DD, YYYY',
    'MM/DD/YYYY hh:mm A',
    'M/D/YY H:mm',
    'YYYY-MM-DD HH:mm:ss [UTC]',
    'YYYY-MM-DD HH:mm:ss ZZ',
    'YYYY-MM-DDTHH:mm:ss.SSS[Z]',
    'M/D/YYYY h:mm:ss A [CST]',
    'MMMM D, YYYY [at] h:mma',
  ];
  fc.assert(
    fc.property(
      fc.nat(9000),
      fc.constantFrom(...formats),
      (dayOffset, format) => {
        const date = moment.utc('2001-01-01').add(dayOffset, 'days');
        assert.equal(parseDate(date.format(format)), date.toISOString());
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

for (const [text, expectedInstant] of [
  ['3/15/24 4:30pm', '2024-03-15T21:30:00.000Z'],
  ['2024-03-05 12:10:00 -0800', '2024-03-05T20:10:00.000Z'],
  ['46095', '2026-03-14T05:00:00.000Z'],
  ['46095.75', '2026-03-14T23:00:00.000Z'],
  ['0001-01-01', null],
  ['12/31/9999 23:59:59', null],
  ['2/30/2024', null],
]) {
  test(`the date ${text} in Chicago reads as ${expectedInstant}`, () => {
    assert.equal(
      createDateParser('monthFirst', 'America/Chicago')(text),
      expectedInstant,
    );
  });
}

test('a single accent is read correctly wherever it is in the file', async () => {
  const fillerRow = fc.constantFrom(
    'Stan Kowalski,9 Post Dr\n',
    'Zack Novak,4 Prairie Dr\n',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('utf-8', 'windows-1252'),
      fillerRow,
      fc.constantFrom(0, 3, 10000),
      async (encoding, row, rowCount) => {
        const text = `Name,Address\n${row.repeat(rowCount)}Ana Peña,1 Oak St`;
        const plan = await planFile(iconv.encode(text, encoding));
        assert.equal(plan.contacts.at(-1).name, 'Ana Peña');
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('commas in titles and addresses do not hide a tab separator', async () => {
  const plan = await planFile(
    'Reyes Roofing, Inc.\nJanuary 5, 2027\nName\tPhone\tEmail\tFax\tAddress\nLee, Ann\t\t\t\t9 Elm St, Waco',
  );
  assert.deepEqual(listValues(plan, 'address'), ['9 Elm St, Waco']);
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

const CONTACT_SHEET = [
  ['Name', 'Phone'],
  ['Ann Lee', '5125550101'],
];
const planWorkbook = async sheets =>
  planFile(await writeExcelFile(sheets).toBuffer(), 'contacts.xlsx');

test('contacts on a workbook’s later sheet are found', async () => {
  const plan = await planWorkbook([
    { sheet: 'Cover', data: [['Exported January 5']] },
    { sheet: 'Contacts', data: CONTACT_SHEET },
  ]);
  assert.deepEqual(listValues(plan, 'name'), ['Ann Lee']);
});

test('a workbook with two contact sheets is refused with their names', async () => {
  await assert.rejects(
    planWorkbook([
      { sheet: '2025', data: CONTACT_SHEET },
      { sheet: '2026', data: CONTACT_SHEET },
    ]),
    /“2025” and “2026” both hold contacts/,
  );
});

test('a totals row is not imported, even when its sum looks like a phone number', async () => {
  const plan = await planFile(
    'Name,Phone\nAnn Lee,5125550101\nTotal,5125550101',
  );
  assert.deepEqual(plan.problems, ['A total, not a person']);
});

test('a row reads the same wherever a chunk ends in it', async () => {
  const header = 'Name,Address\r\n';
  const row = '\r\nÉva,"9 ""B""\r\nElm"\r\n';
  for (let offset = 0; offset <= Buffer.byteLength(row); offset += 1) {
    const padding = ' '.repeat(CSV_CHUNK_BYTES - header.length - offset);
    const { packedBatches } = await readSpreadsheet(
      Buffer.from(`${header}${padding}${row}Bo,8 Oak`),
      'contacts.csv',
    );
    assert.deepEqual(packedBatches.flatMap(unpackRows), [
      { rowNumber: 3, cells: ['Éva', '9 "B"\nElm'] },
      { rowNumber: 4, cells: ['Bo', '8 Oak'] },
    ]);
  }
});

test('the empty rows that a spreadsheet saves do not count towards the limit', async () => {
  const plan = await planFile(
    `Name,Address\nAnn,9 Elm St\n${',\n'.repeat(150000)}`,
  );
  assert.deepEqual(listValues(plan, 'name'), ['Ann']);
});

test('a local time gets its zone’s offset, also around a clock change', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('America/Chicago', 'America/St_Johns', 'Pacific/Guam'),
      fc.constantFrom('2024-03-10', '2024-11-03', '2019-07-04'),
      fc.nat(24 * 60 - 1),
      (timeZone, day, minutes) => {
        const text = moment
          .utc(day)
          .add(minutes, 'minutes')
          .format('YYYY-MM-DD HH:mm');
        assert.equal(
          createDateParser('monthFirst', timeZone)(text),
          moment.tz(text, timeZone).toISOString(),
        );
      },
    ),
    { seed: 1, numRuns: 400 },
  );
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

test('an unclosed quote in a large file is refused with its row', async () => {
  await assert.rejects(
    planFile(`Name,Address\n"${'Ann Lee,9 Elm St\n'.repeat(100000)}`),
    /Row 2 is far too long/,
  );
});

test('a file of several megabytes keeps every row', async () => {
  const plan = await planFile(
    `Name,Phone,Notes\n${`Ann,,${'n'.repeat(2000)}\n`.repeat(2000)}`,
  );
  assert.equal(plan.problems.length, 2000);
});
