// Production entry point.
import { existsSync } from 'node:fs';
import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { createPool } from './database/pool.js';
import { DRAIN_TIMEOUT_MS } from './http/drainConnections.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';

// Leaves running tasks 10 seconds after the last request.
const SHUTDOWN_TIMEOUT_MS = DRAIN_TIMEOUT_MS + 10000;

const checkDatabaseConnection = async pool => {
  const client = await pool.connect().catch(error => {
    throw new Error(
      `DATABASE_URL cannot be used: ${error.message || error.code}`,
    );
  });
  client.release(true);
};

const startServer = async () => {
  const config = readConfig(process.env);
  if (!existsSync(config.webDirectory)) {
    throw new Error('build/web is missing: run `npm run build` first');
  }
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, { max: config.databasePoolSize });
  await checkDatabaseConnection(pool);
  const mailer = createSmtpMailer(config.smtp);
  const app = await buildServer({
    pool,
    mailer,
    clock: systemClock,
    logger,
    config,
  });
  await app.worker.start();

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err, signal }) => {
      logger[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
      await app.close();
      await pool.end();
    },
  );
  await app.listen({ host: config.host, port: config.port });
};

try {
  await startServer();
} catch (error) {
  console.error(`Eavesline cannot start: ${error.message}`);
  process.exit(1);
}
