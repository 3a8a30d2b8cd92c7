// Creates the pg pool. Dates and instants are returned as strings, as the API sends them.
import { userInfo } from 'node:os';
import pg from 'pg';
import { MINUTE_MS } from '../../domain/time.js';
import { BatchingSocket } from './batchingSocket.js';

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

export const DEFAULT_POOL_SIZE = 16;

const SESSION_SETTINGS = [
  // Compiling a query or starting parallel workers takes longer than running a list query.
  'SET jit = off',
  'SET max_parallel_workers_per_gather = 0',
  // The default, 4, suits spinning disks. With it, a company that has outgrown its statistics is sorted for every page.
  'SET random_page_cost = 1.1',
];

export const apiTypeParsers = new pg.TypeOverrides();
apiTypeParsers.setTypeParser(DATE, text => text);
apiTypeParsers.setTypeParser(TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);

export const createPool = (connectionString, options = {}) => {
  // pg reads $USER, which services and containers leave unset; libpq asks the operating system.
  pg.defaults.user ??= userInfo().username;
  return new pg.Pool({
    connectionString,
    max: DEFAULT_POOL_SIZE,
    connectionTimeoutMillis: 10000,
    // A new connection's first queries are slow, because its catalog caches are empty.
    idleTimeoutMillis: 10 * MINUTE_MS,
    // Detects a failover that sends no reset, which would leave queries and LISTEN waiting for good.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10000,
    // Statements that a transaction issues together share a round trip. They still run in order.
    pipeline: true,
    stream: () => new BatchingSocket(),
    // Not startup options, which connection poolers refuse.
    onConnect: client => client.query(SESSION_SETTINGS.join(';')),
    ...options,
  });
};
