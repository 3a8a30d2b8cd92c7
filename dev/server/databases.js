// Creates and drops databases on the PostgreSQL server at DATABASE_URL.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createPool } from '../../server/database/pool.js';

const UNKNOWN_DATABASE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/eavesline_dev';

export const buildDatabaseUrl = databaseName => {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const runStatement = async (databaseUrl, statement) => {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
};

export const createDatabaseIfMissing = async databaseUrl => {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    const databaseName = decodeURIComponent(
      new URL(databaseUrl).pathname.slice(1),
    );
    await runStatement(
      buildDatabaseUrl('postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  }
};

export const createTemporaryDatabase = async () => {
  const databaseName = `eavesline_test_${randomUUID().replaceAll('-', '')}`;
  const url = buildDatabaseUrl(databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      runStatement(
        buildDatabaseUrl('postgres'),
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      ),
  };
};
