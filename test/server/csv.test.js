import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsv } from '../../server/files/csv.js';

const cellText = fc.string({ unit: fc.constantFrom(...'=+-@,";\t\r\n 019aé') });

const writeAndRead = cell =>
  Papa.parse(formatCsv(['a', 'b'], [[cell, 'end']]), {
    delimiter: ',',
    newline: '\r\n',
  }).data[1];

test('any text is read back whole, apart from a leading apostrophe', () => {
  fc.assert(
    fc.property(cellText, text => {
      const [cell, nextCell] = writeAndRead(text);
      assert.deepEqual([cell.replace(/^'/, ''), nextCell], [text, 'end']);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('no cell starts as a formula does, except a negative number', () => {
  fc.assert(
    fc.property(cellText, text => {
      const [cell] = writeAndRead(text);
      assert.ok(!/^\s*[=+@-]/.test(cell) || /^-\d+$/.test(cell));
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('amounts stay numbers', () => {
  for (const amount of ['-250.00', '0.00', '0', '9840.00']) {
    assert.equal(writeAndRead(amount)[0], amount);
  }
});

test('digits that a spreadsheet would alter are marked as text', () => {
  for (const digits of ['00123', '1234567890123456789']) {
    assert.equal(writeAndRead(digits)[0], `'${digits}`);
  }
});
