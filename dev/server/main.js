// `npm run dev`: the real server on loopback, with a local mail catcher and demo data.
import { buildServer } from '../../server/buildServer.js';
import { createPool } from '../../server/database/pool.js';
import { createLogger } from '../../server/logger.js';
import { createSmtpMailer } from '../../server/mail/smtpMailer.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js';
import { DEMO_PASSWORD, DEMO_STAFF } from './demo/demoCompany.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { MAILBOX_PATH, registerMailboxPage } from './mailboxPage.js';
import { startMailCatcher } from './mailCatcher.js';
import { DEV_WEB_DIRECTORY, startWebBuild } from './webBuild.js';

const port = Number(process.env.PORT ?? 3000);
const publicUrl = `http://localhost:${port}`;

try {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
} catch (error) {
  console.error(
    `Cannot use PostgreSQL at ${new URL(DEV_DATABASE_URL).host} (${error.message || error.code}): start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}

const [mailCatcher] = await Promise.all([startMailCatcher(), startWebBuild()]);
const app = await buildServer({
  pool: createPool(DEV_DATABASE_URL),
  mailer: createSmtpMailer({
    url: mailCatcher.url,
    fromAddress: 'mail@eavesline.test',
    requireTls: false,
  }),
  clock: createAdjustableClock(),
  logger: createLogger('warn'),
  config: {
    publicUrl,
    supportEmail: 'support@eavesline.test',
    webDirectory: DEV_WEB_DIRECTORY,
  },
});
app.register(registerMailboxPage, mailCatcher);
await app.listen({ host: 'localhost', port });
await seedDemoData(app.services, publicUrl);
await app.worker.start();

console.log(
  `App   ${publicUrl}\nAPI   ${publicUrl}/api/v1\nMail  ${publicUrl}${MAILBOX_PATH}`,
);
console.log(`\nTest logins, all with the password ${DEMO_PASSWORD}`);
for (const { email, title } of Object.values(DEMO_STAFF)) {
  console.log(`  ${email} (${title})`);
}
