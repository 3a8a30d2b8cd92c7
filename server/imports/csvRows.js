// Reads the rows of delimited text. It is streamed, because 20 MB parsed at once takes over 150 MB.
import { Readable } from 'node:stream';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import range from 'lodash-es/range.js';
import Papa from 'papaparse';
import { MAX_IMPORT_BYTES } from '../../domain/imports.js';
import { hasContactHeader } from './columnMatching.js';
import { createFileError, createUnreadableFileError } from './fileErrors.js';

// With more candidates, a Windows file's lone “ñ” is often taken for Central European “ń”.
const TEXT_ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const DELIMITERS = [',', '\t', ';', '|'];
export const CSV_CHUNK_BYTES = 128 * 1024;
// Papa parses an unfinished row again with every chunk.
const MAX_ROW_LENGTH = 1000000;

const normalizeNewlines = text => text.replace(/\r\n?/g, '\n');

// Papa's guess comes second, because title rows and commas in addresses mislead it.
const chooseDelimiter = sample =>
  DELIMITERS.find(delimiter =>
    hasContactHeader(Papa.parse(sample, { delimiter }).data),
  ) ?? Papa.parse(sample, { skipEmptyLines: 'greedy' }).meta.delimiter;

async function* generateTextChunks(content, encoding) {
  const byteChunks = range(0, content.length, CSV_CHUNK_BYTES).map(offset =>
    content.subarray(offset, offset + CSV_CHUNK_BYTES),
  );
  const decoder = Readable.from(byteChunks).pipe(iconv.decodeStream(encoding));
  let previousText = '';
  for await (const text of decoder) {
    const isInsideCrlf = previousText.endsWith('\r') && text.startsWith('\n');
    yield normalizeNewlines(isInsideCrlf ? text.slice(1) : text);
    previousText = text;
  }
}

/** Calls `onRow(cells)` for every row, empty ones included. An exception from it ends the reading. */
export const readRows = async (content, onRow) => {
  const { encoding } = chardet.detect(content, {
    includeEncodings: TEXT_ENCODINGS,
    maxBytes: MAX_IMPORT_BYTES,
  });
  if (!encoding) {
    throw createUnreadableFileError();
  }
  const input = Readable.from(generateTextChunks(content, encoding));
  let rowNumber = 0;
  let pendingLength = 0;
  input.on('data', text => {
    pendingLength += text.length;
    if (pendingLength > MAX_ROW_LENGTH) {
      input.destroy(
        createFileError(
          `Row ${rowNumber + 1} is far too long. Check it for a stray quotation mark and try again.`,
        ),
      );
    }
  });
  const handleRow = ({ data, errors }) => {
    rowNumber += 1;
    pendingLength = 0;
    // An unclosed quote would silently swallow the rows after it.
    if (errors.some(error => error.type === 'Quotes')) {
      throw createFileError(
        `Row ${rowNumber} has a stray quotation mark. Fix it and try again.`,
      );
    }
    onRow(data);
  };
  await new Promise((resolve, reject) =>
    Papa.parse(input, {
      delimiter: chooseDelimiter,
      newline: '\n',
      step: handleRow,
      complete: resolve,
      error: reject,
    }),
  ).finally(() => input.destroy());
};
