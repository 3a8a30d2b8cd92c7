// Reports whether this server can reach its database.
import sql from 'sql-template-tag';
import { HttpError } from './errors.js';
import { handleRead, PUBLIC } from './handlers.js';

const checkHealth = async ({ db }) => {
  await db.execute(sql`SELECT 1`).catch(() => {
    throw new HttpError(503, 'unavailable', 'The database is unreachable.');
  });
  return { status: 'ok' };
};

export default async api => {
  api.get('/health', PUBLIC, handleRead(checkHealth));
};
