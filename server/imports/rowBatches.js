// An import's rows are held, sent between threads and stored as compressed batches, so that only one
// batch at a time is in the heap. A row is `{ rowNumber, cells }`; planning adds `contact` and `problem`.
import { gunzipSync, gzipSync } from 'node:zlib';

export const packRows = rows => gzipSync(JSON.stringify(rows), { level: 1 });

export const unpackRows = packedRows => JSON.parse(gunzipSync(packedRows));
