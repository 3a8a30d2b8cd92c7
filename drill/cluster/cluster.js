// Two server processes on a throwaway database, with proxies in front of the database and the mail server.
import { startChildProcess } from '../../bench/support/childProcess.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createDatabase } from '../../server/database/database.js';
import { createPool } from '../../server/database/pool.js';
import { startTcpProxy } from './tcpProxy.js';

const DEFAULT_POSTGRES_PORT = 5432;

const toTarget = url => {
  const { hostname, port } = new URL(url);
  return { host: hostname, port: port || DEFAULT_POSTGRES_PORT };
};

const replaceHost = (url, { host }) =>
  Object.assign(new URL(url), { host }).href;

/** The proxy keeps the server's `url` the same across restarts. */
const startServer = async settings => {
  const startProcess = () =>
    startChildProcess(new URL('./serverProcess.js', import.meta.url), settings);
  let child = await startProcess();
  const proxy = await startTcpProxy(() => toTarget(child.url));
  return {
    url: `http://${proxy.host}`,
    advanceClock: clockAdvanceMs => child.sendMessage({ clockAdvanceMs }),
    kill: async () => {
      const { pid } = await child.sendMessage({});
      process.kill(pid, 'SIGKILL');
      proxy.cut();
      await child.close();
    },
    restart: async () => {
      child = await startProcess();
      proxy.restore();
    },
    close: () => Promise.all([proxy.close(), child.close()]),
  };
};

export const startCluster = async () => {
  const database = await createTemporaryDatabase();
  const mailCatcher = await startMailCatcher();
  const databaseProxy = await startTcpProxy(() => toTarget(database.url));
  const mailProxy = await startTcpProxy(() => toTarget(mailCatcher.url));
  const settings = {
    databaseUrl: replaceHost(database.url, databaseProxy),
    smtpUrl: replaceHost(mailCatcher.url, mailProxy),
  };
  const servers = await Promise.all([
    startServer(settings),
    startServer(settings),
  ]);
  const pool = createPool(database.url, { max: 2 });
  return {
    servers,
    databaseProxy,
    mailProxy,
    mails: mailCatcher.messages,
    /** Bypasses `databaseProxy`. */
    db: createDatabase(pool),
    close: async () => {
      await Promise.all([pool.end(), ...servers.map(server => server.close())]);
      await Promise.all([databaseProxy.close(), mailProxy.close()]);
      await Promise.all([mailCatcher.close(), database.drop()]);
    },
  };
};
