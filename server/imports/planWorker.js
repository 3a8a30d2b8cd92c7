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

// A function of its own, so that nothing refers to the whole sheet while its rows are planned.
const planFile = async ({ content, filename, settings }) => {
  const { buffer, byteOffset, byteLength } = content;
  return planImport(
    await readSpreadsheet(
      Buffer.from(buffer, byteOffset, byteLength),
      filename,
    ),
    settings,
  );
};

export default async ({ batchSize, ...file }) => {
  try {
    const { rows, ...plan } = await planFile(file);
    return { ...plan, packedBatches: packBatches(rows, batchSize) };
  } catch (error) {
    // An error's class does not survive the thread boundary.
    if (error instanceof InputError) {
      return { invalidFields: error.fields };
    }
    throw error;
  }
};
