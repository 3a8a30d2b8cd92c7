// The threads that lay out PDFs. They start on demand, and an idle one does not keep the process alive.
import once from 'lodash-es/once.js';
import { Piscina } from 'piscina';
import { MINUTE_MS } from '../../domain/time.js';

// Aborting ends the thread, so one document cannot hold the pool.
const RENDER_TIMEOUT_MS = MINUTE_MS;

const getPool = once(logger => {
  const pool = new Piscina({
    filename: new URL('./pdfWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  // A thread that fails between tasks emits 'error', which ends the process when unhandled.
  return pool.on('error', error =>
    logger.error({ err: error }, 'PDF worker failed'),
  );
});

export const renderOnWorker = async ({ logger }, description) =>
  Buffer.from(
    await getPool(logger).run(description, {
      signal: AbortSignal.timeout(RENDER_TIMEOUT_MS),
    }),
  );
