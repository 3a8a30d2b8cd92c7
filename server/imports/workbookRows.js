// Reads the rows of an XLSX workbook's contact sheet.
import { promisify } from 'node:util';
import maxBy from 'lodash-es/maxBy.js';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import { InputError } from '../../domain/validation.js';
import { hasContactHeader } from './columnMatching.js';
import { createFileError, createUnreadableFileError } from './fileErrors.js';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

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

const readContactSheet = async content => {
  try {
    await assertUnpackedSize(content);
    return chooseContactSheet(await readWorkbook(content)).data;
  } catch (error) {
    throw error instanceof InputError ? error : createUnreadableFileError();
  }
};

/** Calls `onRow(cells)` for every row, empty ones included. Cells may be of any type. */
export const readRows = async (content, onRow) => {
  for (const cells of await readContactSheet(content)) {
    onRow(cells);
  }
};
