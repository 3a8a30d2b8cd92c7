// Listing and ending a user's sessions. Ending one also closes its socket, on any server.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { idField } from '../../domain/fields.js';
import { validateInput } from '../../domain/validation.js';
import { createNotFoundError } from '../http/errors.js';

const sessionIdSchema = object({
  sessionId: idField('Session', { required: true }),
});

export const listSessions = async ({ db, user, sessionId, now }) => ({
  items: await db.queryRows(sql`
    SELECT id, device_name, created_at, last_used_at, id = ${sessionId} AS is_current FROM sessions
    WHERE user_id = ${user.id} AND NOT is_revoked AND expires_at > ${now}
    ORDER BY is_current DESC, last_used_at DESC`),
  nextCursor: null,
});

const deleteSessions = async ({ db, realtime, user }, condition) => {
  const sessions = await db.queryRows(
    sql`DELETE FROM sessions WHERE user_id = ${user.id} AND ${condition} RETURNING id`,
  );
  db.runAfterCommit(() =>
    sessions.forEach(({ id }) => realtime.disconnectSession(id)),
  );
  return sessions.length;
};

export const endSession = async (context, sessionId) => {
  if ((await deleteSessions(context, sql`id::text = ${sessionId}`)) === 0) {
    throw createNotFoundError();
  }
};

/** For a device that signed out with no signal, and so has erased its token. An unknown id is no error. */
export const endSignedOutSession = async (context, input) => {
  const { sessionId } = validateInput(sessionIdSchema, input);
  const user = await context.db.queryRow(
    sql`SELECT user_id AS id FROM sessions WHERE id = ${sessionId} AND NOT is_revoked`,
  );
  if (user) {
    await deleteSessions({ ...context, user }, sql`id = ${sessionId}`);
  }
};

/** Ends every session when the context has none of its own. */
export const endOtherSessions = async context => {
  await deleteSessions(
    context,
    sql`id IS DISTINCT FROM ${context.sessionId ?? null}`,
  );
};

export const revokeUserSessions = async ({ db, realtime }, userIds) => {
  await db.execute(
    sql`UPDATE sessions SET is_revoked = true WHERE user_id = ANY(${userIds})`,
  );
  db.runAfterCommit(() =>
    userIds.forEach(userId => realtime.disconnectUser(userId)),
  );
};
