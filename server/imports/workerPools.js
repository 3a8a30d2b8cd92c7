// Sheets are read and planned in threads, so that a large file does not delay other requests.
import { on } from 'node:events';
import { MessageChannel } from 'node:worker_threads';
import once from 'lodash-es/once.js';
import { Piscina } from 'piscina';
import { InputError } from '../../domain/validation.js';

const MAX_SMALL_FILE_BYTES = 256 * 1024;
const IDLE_TIMEOUT_MS = 5000;

/** Returns `getPool(logger)`. */
const definePool = (workerPath, idleTimeout) =>
  once(logger => {
    const pool = new Piscina({
      filename: new URL(workerPath, import.meta.url).href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout,
      // A thread that blocks in Atomics.wait does not deliver its port's 'close' event.
      atomics: 'disabled',
      resourceLimits: {
        maxOldGenerationSizeMb: 512,
        maxYoungGenerationSizeMb: 12,
      },
    });
    // A thread that fails between tasks emits 'error', which ends the process when unhandled.
    return pool.on('error', error =>
      logger.error({ err: error }, 'import worker failed'),
    );
  });

const getSmallFilePool = definePool('./readWorker.js', IDLE_TIMEOUT_MS);
// Ending the thread with its task frees the parser's memory before planning starts.
const getLargeFilePool = definePool('./readWorker.js', 0);
const getPlanPool = definePool('./planWorker.js', IDLE_TIMEOUT_MS);

/** Runs readSpreadsheet. `content` is unusable afterwards. */
export const readSpreadsheetOnWorker = async (
  { logger },
  { content, filename },
) => {
  const getPool =
    content.length > MAX_SMALL_FILE_BYTES ? getLargeFilePool : getSmallFilePool;
  // A small Buffer shares its memory with others, so it must be copied.
  const isTransferable = content.byteLength === content.buffer.byteLength;
  const { invalidFields, ...sheet } = await getPool(logger).run(
    { content, filename },
    { transferList: isTransferable ? [content.buffer] : [] },
  );
  if (invalidFields) {
    throw new InputError(invalidFields);
  }
  return sheet;
};

/** Runs planImport. `onBatch` is awaited for each batch in order, while the thread plans the next ones. */
export const planImportOnWorker = async (
  { logger },
  { sheet, settings },
  onBatch,
) => {
  const { port1: receiver, port2: port } = new MessageChannel();
  const planning = getPlanPool(logger).run(
    { sheet, settings, port },
    { transferList: [port] },
  );
  planning.catch(() => receiver.close());
  for await (const [packedRows] of on(receiver, 'message', {
    close: ['close'],
  })) {
    await onBatch(packedRows);
  }
  return planning;
};
