// Builds the production server's config from its settings.
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { parseSettings } from './settings.js';

const LOCAL_HOSTNAMES = ['', 'localhost', '127.0.0.1', '[::1]'];

/** Returns `databaseUrl` with certificate verification on, unless the database is on this machine. */
const requireDatabaseTls = (databaseUrl, defaultHost = '') => {
  const url = new URL(databaseUrl);
  const host =
    url.searchParams.get('host') ||
    decodeURIComponent(url.hostname) ||
    defaultHost;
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

const readCertificate = settings => {
  const certificate = {
    cert: readSettingFile(settings, 'TLS_CERT_FILE'),
    key: readSettingFile(settings, 'TLS_KEY_FILE'),
  };
  try {
    createSecureContext(certificate);
  } catch (error) {
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE are not a PEM certificate and its key: ${error.message}`,
    );
  }
  return certificate;
};

/** Throws an Error that names the settings at fault. */
export const readConfig = environment => {
  const settings = parseSettings(environment);
  const servesTls = Boolean(settings.TLS_CERT_FILE);
  return {
    databaseUrl: requireDatabaseTls(settings.DATABASE_URL, environment.PGHOST),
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
    tls: servesTls ? readCertificate(settings) : undefined,
    trustedProxies: settings.TRUSTED_PROXIES,
    host: settings.HOST ?? (servesTls ? '0.0.0.0' : '127.0.0.1'),
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    webDirectory: fileURLToPath(new URL('../build/web', import.meta.url)),
  };
};
