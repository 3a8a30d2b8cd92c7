// Reads a CSV or XLSX file as rows of trimmed text.
import { promisify } from 'node:util';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import maxBy from 'lodash-es/maxBy.js';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from '../../domain/imports.js';
import { InputError } from '../../domain/validation.js';
import { hasContactHeader } from './columnMatching.js';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
// Leaves room for titles and for an empty row after each data row.
const MAX_PHYSICAL_ROWS = 2 * MAX_IMPORT_ROWS + 100;
// With more candidates, a Windows file's lone “ñ” is often taken for Central European “ń”.
const TEXT_ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const DELIMITERS = [',', '\t', ';', '|'];
const UNREADABLE_MESSAGE =
  'We couldn’t read that file. Save it as CSV or XLSX and try again.';
export const TOO_MANY_ROWS_MESSAGE =
  'That file has more than 50,000 rows. Split it and import each part.';

export const createFileError = message => new InputError({ file: message });

// yauzl fails when an entry inflates past its declared size, so the declared sizes can be trusted.
const assertUnpackedSize = async content => {
  const archive = await promisify(yauzl.fromBuffer)(content, {
    lazyEntries: true,
  });
  let unpackedBytes = 0;
  await new Promise((resolve, reject) => {
    archive.on('error', reject).on('end', resolve);
    archive.on('entry', entry => {
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        reject(
          createFileError(
            'That workbook unpacks to over 100 MB. Save the contact sheet as CSV instead.',
          ),
        );
        return;
      }
      archive.openReadStream(entry, (error, stream) =>
        error
          ? reject(error)
          : stream
              .on('error', reject)
              .on('end', () => archive.readEntry())
              .resume(),
      );
    });
    archive.readEntry();
  });
};

const chooseContactSheet = sheets => {
  const contactSheets = sheets.filter(
    ({ data }) => data.length > 1 && hasContactHeader(data),
  );
  if (contactSheets.length > 1) {
    throw createFileError(
      `The sheets “${contactSheets[0].sheet}” and “${contactSheets[1].sheet}” both hold contacts. Save each as its own file and import it.`,
    );
  }
  return contactSheets[0] ?? maxBy(sheets, 'data.length');
};

const readWorkbookRows = async content => {
  try {
    await assertUnpackedSize(content);
    return chooseContactSheet(await readWorkbook(content)).data;
  } catch (error) {
    throw error instanceof InputError
      ? error
      : createFileError(UNREADABLE_MESSAGE);
  }
};

// Papa's guess comes second, because title rows and commas in addresses mislead it.
const chooseDelimiter = sample =>
  DELIMITERS.find(delimiter =>
    hasContactHeader(Papa.parse(sample, { delimiter }).data),
  ) ?? Papa.parse(sample, { skipEmptyLines: 'greedy' }).meta.delimiter;

const readDelimitedRows = content => {
  const { encoding } = chardet.detect(content, {
    includeEncodings: TEXT_ENCODINGS,
    maxBytes: MAX_IMPORT_BYTES,
  });
  const text =
    encoding && iconv.decode(content, encoding).replace(/\r\n?/g, '\n');
  if (!encoding || text.includes('\0')) {
    throw createFileError(UNREADABLE_MESSAGE);
  }
  const { data, errors, meta } = Papa.parse(text, {
    delimiter: chooseDelimiter(text.slice(0, 100000)),
    preview: MAX_PHYSICAL_ROWS,
  });
  if (meta.truncated) {
    throw createFileError(TOO_MANY_ROWS_MESSAGE);
  }
  // An unclosed quote would silently swallow the rows after it.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw createFileError(
      `Row ${quoteError.row + 1} has a stray quotation mark. Fix it and try again.`,
    );
  }
  return data;
};

const toCellText = cell => {
  if (cell instanceof Date) {
    // A workbook date is wall-clock time, with no zone.
    return cell.toISOString().slice(0, 19);
  }
  // Exports protect leading zeros as ="07601" and signs as '+1 512…, and write 78745 as 78745.0.
  return String(cell ?? '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '')
    .replace(/^(\d+)\.0$/, '$1')
    .toWellFormed()
    .normalize();
};

export const readSpreadsheet = async (content, filename) => {
  const rows = /\.xlsx?$/i.test(filename)
    ? await readWorkbookRows(content)
    : readDelimitedRows(content);
  if (rows.some(row => row.length > MAX_IMPORT_COLUMNS)) {
    throw createFileError(
      `That file has more than ${MAX_IMPORT_COLUMNS} columns.`,
    );
  }
  return rows.map(row => row.map(toCellText));
};
