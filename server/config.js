// Reads and checks the production settings. docs/deploying.md describes each one.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import pickBy from 'lodash-es/pickBy.js';
import { number, object, string } from 'yup';

const LOCAL_HOSTNAMES = ['', 'localhost', '127.0.0.1', '[::1]'];
const MISSING = '${path} is missing';

const urlSetting = protocols =>
  string()
    .required(MISSING)
    .test({
      message: ({ path }) =>
        `${path} must be a URL that starts with ${protocols.join(' or ')}`,
      skipAbsent: true,
      test: text => protocols.includes(URL.parse(text)?.protocol),
    });

const integerSetting = () =>
  number().integer().typeError('${path} must be a number');

const settingsSchema = object({
  DATABASE_URL: urlSetting(['postgres:', 'postgresql:']),
  PUBLIC_URL: urlSetting(['https:']),
  SMTP_URL: urlSetting(['smtp:', 'smtps:']),
  MAIL_FROM: string().required(MISSING).email(),
  SUPPORT_EMAIL: string().email(),
  TLS_CERT_FILE: string().when('TRUSTED_PROXIES', {
    is: undefined,
    then: schema =>
      schema.required(
        'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES',
      ),
  }),
  TLS_KEY_FILE: string().when('TLS_CERT_FILE', {
    is: Boolean,
    then: schema => schema.required(MISSING),
  }),
  TRUSTED_PROXIES: string(),
  HOST: string(),
  PORT: integerSetting().min(0).max(65535).default(3000),
  DATABASE_POOL_SIZE: integerSetting().min(8).default(16),
  LOG_LEVEL: string().oneOf(['error', 'warn', 'info', 'debug']).default('info'),
  APPLE_TEAM_ID: string(),
  ANDROID_CERT_FINGERPRINTS: string(),
});

const parseSettings = environment => {
  try {
    return settingsSchema.validateSync(pickBy(environment), {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    throw new Error(error.errors.join('; '));
  }
};

const splitList = text => text?.split(',').map(item => item.trim());

/** Returns `databaseUrl` with certificate verification on, unless the database is on this machine. */
const requireDatabaseTls = databaseUrl => {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  const isUnixSocket = host.startsWith('/');
  if (isUnixSocket || LOCAL_HOSTNAMES.includes(host)) {
    return databaseUrl;
  }
  const sslMode = url.searchParams.get('sslmode');
  if (![null, 'require', 'verify-ca', 'verify-full'].includes(sslMode)) {
    throw new Error(
      `DATABASE_URL has sslmode=${sslMode}, but a database on another host needs verified TLS`,
    );
  }
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
};

const readSettingFile = (settings, name) => {
  try {
    return readFileSync(settings[name]);
  } catch (error) {
    throw new Error(`${name} cannot be read: ${error.message}`);
  }
};

/** Throws an Error that names every missing or malformed setting. */
export const readConfig = environment => {
  const settings = parseSettings(environment);
  const servesTls = Boolean(settings.TLS_CERT_FILE);
  return {
    databaseUrl: requireDatabaseTls(settings.DATABASE_URL),
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    smtp: {
      url: settings.SMTP_URL,
      fromAddress: settings.MAIL_FROM,
      requireTls: !LOCAL_HOSTNAMES.includes(
        new URL(settings.SMTP_URL).hostname,
      ),
    },
    supportEmail: settings.SUPPORT_EMAIL ?? settings.MAIL_FROM,
    tls: servesTls
      ? {
          cert: readSettingFile(settings, 'TLS_CERT_FILE'),
          key: readSettingFile(settings, 'TLS_KEY_FILE'),
        }
      : undefined,
    trustedProxies: splitList(settings.TRUSTED_PROXIES),
    host: settings.HOST ?? (servesTls ? '0.0.0.0' : '127.0.0.1'),
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertFingerprints: splitList(settings.ANDROID_CERT_FINGERPRINTS),
    webDirectory: fileURLToPath(new URL('../build/web', import.meta.url)),
  };
};
