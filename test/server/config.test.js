import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { readConfig } from '../../server/config.js';
import { createSmtpMailer } from '../../server/mail/smtpMailer.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/eavesline',
  PUBLIC_URL: 'https://app.example.com/',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'mail@example.com',
  TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1',
};
const readConfigWith = overrides =>
  readConfig({ ...ENVIRONMENT, ...overrides });

test('one error names every missing setting', () => {
  for (const name of [...Object.keys(ENVIRONMENT), 'TLS_CERT_FILE']) {
    assert.throws(() => readConfig({}), new RegExp(name));
  }
});

for (const [overrides, expectedMessage] of [
  [{ TRUSTED_PROXIES: '' }, /TLS is required/],
  [
    { PUBLIC_URL: 'http://app.example.com' },
    /PUBLIC_URL must be a URL that starts with https:/,
  ],
  [{ MAIL_FROM: 'Eavesline' }, /MAIL_FROM must be a valid email/],
  [{ PUBLIC_URL: 'https://example.com/app' }, /PUBLIC_URL must have no path/],
  [{ TRUSTED_PROXIES: 'nginx' }, /TRUSTED_PROXIES must be comma-separated IP/],
  [{ ANDROID_CERT_FINGERPRINTS: '14:6D' }, /FINGERPRINTS must be .* SHA-256/],
  [
    { TLS_CERT_FILE: 'app.json', TLS_KEY_FILE: 'app.json' },
    /TLS_KEY_FILE are not a PEM certificate/,
  ],
  [{ PORT: 'eighty' }, /PORT must be a number/],
  [{ TLS_CERT_FILE: 'cert.pem' }, /TLS_KEY_FILE is missing/],
  [
    { TLS_CERT_FILE: 'absent.pem', TLS_KEY_FILE: 'absent.pem' },
    /TLS_CERT_FILE cannot be read/,
  ],
  [
    { DATABASE_URL: 'postgres://db.example.com/eavesline?sslmode=disable' },
    /needs verified TLS/,
  ],
]) {
  test(`${JSON.stringify(overrides)} is refused`, () => {
    assert.throws(() => readConfigWith(overrides), expectedMessage);
  });
}

test('an error does not repeat a password from a malformed URL', () => {
  assert.throws(
    () =>
      readConfigWith({ DATABASE_URL: 'mysql://app:hunter2@db.example.com' }),
    error => !error.message.includes('hunter2'),
  );
});

test('a database on another host gets verified TLS', () => {
  const { databaseUrl } = readConfigWith({
    DATABASE_URL: 'postgres://db.example.com/eavesline',
  });
  assert.equal(
    databaseUrl,
    'postgres://db.example.com/eavesline?sslmode=verify-full',
  );
});

test('a database on the host that PGHOST names gets verified TLS', () => {
  const { databaseUrl } = readConfigWith({
    DATABASE_URL: 'postgres:///eavesline',
    PGHOST: 'db.example.com',
  });
  assert.equal(databaseUrl, 'postgres:///eavesline?sslmode=verify-full');
});

test('TRUSTED_PROXIES is read as a list', () => {
  assert.deepEqual(readConfigWith({}).trustedProxies, [
    '10.0.0.0/8',
    '127.0.0.1',
  ]);
});

test('a database on a Unix socket needs no TLS', () => {
  const DATABASE_URL = 'postgres:///eavesline?host=/var/run/postgresql';
  assert.equal(readConfigWith({ DATABASE_URL }).databaseUrl, DATABASE_URL);
});

test('SMTP needs TLS unless its server is on this machine', () => {
  assert.equal(readConfigWith({}).smtp.requireTls, true);
  assert.equal(
    readConfigWith({ SMTP_URL: 'smtp://localhost' }).smtp.requireTls,
    false,
  );
});

test('the settings for a remote SMTP server send nothing when it offers no TLS', async context => {
  const mailCatcher = await startMailCatcher();
  context.after(() => mailCatcher.close());
  const mailer = createSmtpMailer({
    ...readConfigWith({}).smtp,
    url: mailCatcher.url,
  });
  await assert.rejects(
    mailer.sendMail({ to: 'theo@example.com', text: 'Hello' }),
    { code: 'ETLS' },
  );
});
