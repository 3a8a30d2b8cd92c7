// Runs `npm start` over HTTPS, with a throwaway certificate and database.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { waitUntil } from './waitUntil.js';

const START_TIMEOUT_MS = 60000;

const findFreePort = async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
};

const createCertificate = directory => {
  const TLS_CERT_FILE = join(directory, 'cert.pem');
  const TLS_KEY_FILE = join(directory, 'key.pem');
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1';
  execFileSync(
    'openssl',
    [...options.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
    { stdio: 'pipe' },
  );
  return { TLS_CERT_FILE, TLS_KEY_FILE };
};

export const startProductionServer = async () => {
  const directory = await mkdtemp(join(tmpdir(), 'eavesline-'));
  const database = await createTemporaryDatabase();
  const mailCatcher = await startMailCatcher();
  const releaseResources = () =>
    Promise.all([
      mailCatcher.close(),
      database.drop(),
      rm(directory, { recursive: true }),
    ]);
  const port = await findFreePort();
  const url = `https://127.0.0.1:${port}`;
  const child = spawn('npm', ['start', '--silent'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...createCertificate(directory),
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'mail@eavesline.test',
      HOST: '127.0.0.1',
      PORT: port,
      LOG_LEVEL: 'info',
    },
  });
  const exit = once(child, 'exit');
  const logEntries = [];
  createInterface(child.stdout).on('line', line =>
    logEntries.push(JSON.parse(line)),
  );
  const waitForLog = pattern =>
    waitUntil(
      () => logEntries.find(entry => pattern.test(entry.msg)),
      START_TIMEOUT_MS,
    );
  // npm runs the server under a shell, which does not pass signals on.
  const { pid } = await waitForLog(/^Server listening/).catch(async error => {
    await releaseResources();
    throw error;
  });

  /** Sends SIGTERM and resolves to the exit code. */
  const terminate = async () => {
    if (child.exitCode === null) {
      process.kill(pid, 'SIGTERM');
    }
    const [exitCode] = await exit;
    return exitCode;
  };

  return {
    url,
    waitForLog,
    terminate,
    close: async () => {
      await terminate();
      await releaseResources();
    },
  };
};
