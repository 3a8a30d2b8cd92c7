// Session tokens of purged accounts, kept so that a device that reconnects late still erases its data.
import sql from 'sql-template-tag';
import { hashToken } from './tokens.js';

/** `condition` selects the sessions that are about to be deleted. */
export const recordPurgedTokens = ({ db }, condition) =>
  db.execute(sql`
    INSERT INTO purged_tokens SELECT token_hash FROM sessions WHERE ${condition} ON CONFLICT DO NOTHING`);

export const isPurgedToken = async ({ db }, token) =>
  (await db.execute(
    sql`SELECT FROM purged_tokens WHERE token_hash = ${hashToken(token)}`,
  )) > 0;
