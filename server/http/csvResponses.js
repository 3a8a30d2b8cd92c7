// Sends a table as a CSV download.
import { Readable } from 'node:stream';
import { CSV_CONTENT_TYPE, formatCsv, formatCsvRows } from '../files/csv.js';

async function* generateCsv(header, rowBatches) {
  yield formatCsv(header, []);
  for await (const rows of rowBatches) {
    yield formatCsvRows(rows);
  }
}

/** `rowBatches` iterates, synchronously or not, over arrays of rows. `filename` must not come from a user. */
export const sendCsv = (reply, { filename, header, rowBatches }) =>
  reply
    .type(CSV_CONTENT_TYPE)
    .header('content-disposition', `attachment; filename="${filename}"`)
    .send(
      Readable.from(generateCsv(header, rowBatches), { objectMode: false }),
    );
