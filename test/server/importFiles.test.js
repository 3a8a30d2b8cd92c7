import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { ZipArchive } from 'archiver';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { CSV_CHUNK_BYTES } from '../../server/imports/csvRows.js';
import { unpackRows } from '../../server/imports/rowBatches.js';
import { readSpreadsheet } from '../../server/imports/spreadsheet.js';
import { listValues, planFile } from '../support/importPlans.js';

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
