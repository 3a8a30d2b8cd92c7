// Creates the pg pool. Dates and instants are returned as strings, as the API sends them.
import { userInfo } from 'node:os';
import pg from 'pg';

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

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
    max: 16,
    connectionTimeoutMillis: 10000,
    ...options,
  });
};
