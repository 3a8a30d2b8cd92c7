// Streams everything a company has as a ZIP, one entry at a time, at the speed of the download.
import { once } from 'node:events';
import { Readable } from 'node:stream';
import kebabCase from 'lodash-es/kebabCase.js';
import sumBy from 'lodash-es/sumBy.js';
import { readFile } from '../files/fileStore.js';
import { listExportedFiles } from './exportFiles.js';
import {
  countExportedRows,
  generateTableCsv,
  listExportedTables,
} from './exportTables.js';

// A typical CSV row after compression. It serves only the progress estimate.
const ESTIMATED_ROW_BYTES = 60;
const ESTIMATED_OVERHEAD_BYTES = 8000;

export const summarizeExport = async context => {
  const recordCount = await countExportedRows(context);
  const files = await listExportedFiles(context);
  return {
    recordCount,
    photoCount: files.filter(file => file.isPhoto).length,
    estimatedBytes:
      ESTIMATED_OVERHEAD_BYTES +
      recordCount * ESTIMATED_ROW_BYTES +
      sumBy(files, 'byteCount'),
  };
};

const appendEntries = async (context, archive, signal) => {
  // Content is appended as a stream, because archiver applies no backpressure to a Buffer.
  const appendEntry = (chunks, entryOptions) => {
    const source = Readable.from(chunks, { objectMode: false });
    source.on('error', error => archive.destroy(error));
    archive.append(source, entryOptions);
    return once(archive, 'entry', { signal });
  };

  for (const table of await listExportedTables(context)) {
    await appendEntry(generateTableCsv(context, table), {
      name: `${kebabCase(table.name)}.csv`,
    });
  }
  for (const { id, path } of await listExportedFiles(context)) {
    const file = await readFile(context, id);
    // A file can be deleted while the download runs.
    if (file) {
      await appendEntry([file.content], { name: path, store: true });
    }
  }
  await archive.finalize();
};

/** A failure destroys the stream, so a partial archive never looks like a finished download. */
export const createExportStream = async context => {
  // archiver takes over 0.1 s to load, and exports are rare.
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive();
  const abortController = new AbortController();
  archive.on('close', () => abortController.abort());
  appendEntries(context, archive, abortController.signal).catch(error =>
    archive.destroy(error),
  );
  return archive;
};
