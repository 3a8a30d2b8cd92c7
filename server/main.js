// Production entry point.
import { buildServer } from './buildServer.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';

const config = readConfig(process.env);
const app = await buildServer({
  pool: createPool(config.databaseUrl),
  mailer: createSmtpMailer({
    url: config.smtpUrl,
    fromAddress: config.mailFrom,
  }),
  clock: systemClock,
  logger: createLogger('info'),
  config,
});
await app.listen({ host: config.host, port: config.port });
await app.worker.start();
