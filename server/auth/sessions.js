// Bearer-token sessions.
import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { insertRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { generateToken, hashToken } from './tokens.js';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** Resolves to the new session's token. */
export const createSession = async ({ db, now }, user) => {
  const token = generateToken();
  await insertRow(db, 'sessions', {
    companyId: user.companyId,
    userId: user.id,
    tokenHash: hashToken(token),
    createdAt: now,
    expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
  });
  return token;
};

const selectAccount = (db, token) =>
  db.queryRow(sql`
    SELECT companies.*, sessions.id AS session_id, sessions.expires_at AS session_expires_at,
      json_build_object(
        'id', users.id, 'companyId', users.company_id, 'name', users.name, 'email', users.email,
        'role', users.role, 'active', users.active, 'accessVersion', users.access_version
      ) AS user
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    JOIN companies ON companies.id = sessions.company_id
    WHERE sessions.token_hash = ${hashToken(token)}`);

const createSignedOutError = () =>
  new HttpError(401, 'signed_out', 'Please sign in again.');

/** Resolves to `{ user, company, sessionId }`. The `account_closed` code tells a device to wipe its data. */
export const authenticateToken = async ({ db, now }, token) => {
  const account = typeof token === 'string' && (await selectAccount(db, token));
  if (!account) {
    throw createSignedOutError();
  }
  const { user, sessionId, sessionExpiresAt, ...company } = account;
  if (!user.active || company.deletionRequestedAt) {
    throw new HttpError(
      401,
      'account_closed',
      'This account is no longer active.',
    );
  }
  if (sessionExpiresAt <= now) {
    throw createSignedOutError();
  }
  return { user, company, sessionId };
};

export const endSession = async ({ db, realtime, user }, sessionId) => {
  const deletedCount = await db.execute(
    sql`DELETE FROM sessions WHERE id = ${sessionId} AND user_id = ${user.id}`,
  );
  if (deletedCount > 0) {
    db.runAfterCommit(() => realtime.disconnectSession(sessionId));
  }
};
