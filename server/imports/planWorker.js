// Runs in a worker thread, so that reading a large file does not delay other requests.
import { gzipSync } from 'node:zlib';
import { InputError } from '../../domain/validation.js';
import { planImport } from './importPlan.js';
import { readSpreadsheet } from './spreadsheet.js';

// Compressed batches keep 50,000 rows out of the main thread's heap.
const packBatches = (rows, batchSize) => {
  const batches = [];
  const pendingRows = [];
  const packPendingRows = () =>
    batches.push(gzipSync(JSON.stringify(pendingRows.splice(0)), { level: 1 }));
  for (const row of rows) {
    if (pendingRows.length === batchSize) {
      packPendingRows();
    }
    pendingRows.push(row);
  }
  packPendingRows();
  return batches;
};

export default async ({ content, filename, settings, batchSize }) => {
  try {
    const sheetRows = await readSpreadsheet(
      Buffer.from(content.buffer, content.byteOffset, content.byteLength),
      filename,
    );
    const { rows, ...plan } = planImport(sheetRows, settings);
    return { ...plan, packedBatches: packBatches(rows, batchSize) };
  } catch (error) {
    // An error's class does not survive the thread boundary.
    if (error instanceof InputError) {
      return { invalidFields: error.fields };
    }
    throw error;
  }
};
