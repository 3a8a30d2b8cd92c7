// Starts the real server on a temporary database, with real SMTP and a controllable clock.
import { createAdjustableClock } from '../../dev/server/adjustableClock.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { buildServer } from '../../server/buildServer.js';
import { createPool } from '../../server/database/pool.js';
import { createLogger } from '../../server/logger.js';
import { createSmtpMailer } from '../../server/mail/smtpMailer.js';
import { waitUntil } from './waitUntil.js';

/** With `peer`, another test server, the two share a database, mail catcher and clock. */
export const startTestServer = async ({
  peer,
  config: configOverrides,
  logger = createLogger('error'),
} = {}) => {
  const database = peer?.database ?? (await createTemporaryDatabase());
  const mailCatcher = peer?.mailCatcher ?? (await startMailCatcher());
  const clock = peer?.clock ?? createAdjustableClock();
  const pool = createPool(database.url, { max: 10 });
  const mailer = createSmtpMailer({
    url: mailCatcher.url,
    fromAddress: 'mail@eavesline.test',
    requireTls: false,
  });
  const config = {
    supportEmail: 'support@eavesline.test',
    // Every test signs up from 127.0.0.1.
    rateLimits: { signUpsPerIp: Infinity },
    ...configOverrides,
  };
  const app = await buildServer({ pool, mailer, clock, logger, config });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  config.publicUrl = url;

  const listMailTo = address =>
    mailCatcher.messages.filter(message =>
      message.to.value.some(recipient => recipient.address === address),
    );

  return {
    app,
    url,
    clock,
    database,
    mailCatcher,
    db: app.services.db,
    worker: app.worker,
    listMailTo,

    /** Runs queued tasks until a mail to `address` matches `subjectPattern`, and resolves to the newest one. */
    waitForMail: (address, subjectPattern = /./) =>
      waitUntil(async () => {
        await app.worker.runQueuedTasks();
        return listMailTo(address).findLast(message =>
          subjectPattern.test(message.subject),
        );
      }),

    close: async () => {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await pool.end();
      if (!peer) {
        await Promise.all([mailCatcher.close(), database.drop()]);
      }
    },
  };
};

export const extractLink = mail => /https?:\/\/\S+/.exec(mail.text)[0];
