// Applies the job queue's migrations and the SQL files in server/migrations.
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

export const migrateDatabase = async (pool, logger) => {
  const client = await pool.connect();
  try {
    // Serializes servers that start together. Destroying the connection releases the lock.
    await client.query(
      "SELECT pg_advisory_lock(hashtextextended('migrations', 0))",
    );
    const logMessage = message => logger.debug(message);
    await runMigrations({
      pgPool: pool,
      logger: new Logger(() => (level, message) => logMessage(message)),
    });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: logMessage,
    });
  } finally {
    client.release(true);
  }
};
