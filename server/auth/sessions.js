// Bearer-token sessions. Use extends a session, up to a fixed maximum age.
import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../domain/time.js';
import { insertRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { generateToken, hashToken } from './tokens.js';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
const MAX_AGE_DAYS = 365;
// Keeps almost every request free of a write.
const RENEWAL_INTERVAL_MS = HOUR_MS;

const createSignedOutError = () =>
  new HttpError(401, 'signed_out', 'Please sign in again.');

/** Its code tells a device to erase its data. */
export const createAccountClosedError = () =>
  new HttpError(401, 'account_closed', 'This account is no longer active.');

/** Resolves to the new session's token. */
export const createSession = async (
  { db, logger, user, clientIp, now },
  deviceName,
) => {
  const token = generateToken();
  await insertRow(db, 'sessions', {
    companyId: user.companyId,
    userId: user.id,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
    expiresAt: addMilliseconds(now, IDLE_TIMEOUT_MS),
  });
  logger.info({ userId: user.id, ip: clientIp }, 'session started');
  return token;
};

const selectAccount = (db, token) =>
  db.queryRow(sql`
    SELECT companies.*, sessions.id AS session_id, sessions.is_revoked, sessions.last_used_at, sessions.expires_at,
      json_build_object(
        'id', users.id, 'companyId', users.company_id, 'name', users.name, 'email', users.email,
        'role', users.role, 'active', users.active, 'accessVersion', users.access_version
      ) AS user
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    JOIN companies ON companies.id = sessions.company_id
    WHERE sessions.token_hash = ${hashToken(token)}`);

const renewSession = ({ db, now }, sessionId) =>
  db.execute(sql`
    UPDATE sessions SET last_used_at = ${now},
      expires_at = least(${addMilliseconds(now, IDLE_TIMEOUT_MS)}, created_at + make_interval(days => ${MAX_AGE_DAYS}))
    WHERE id = ${sessionId}`);

/** Resolves to `{ user, company, sessionId }`. */
export const authenticateToken = async (context, token) => {
  const { db, now } = context;
  const account = typeof token === 'string' && (await selectAccount(db, token));
  if (!account) {
    throw createSignedOutError();
  }
  const { user, sessionId, isRevoked, lastUsedAt, expiresAt, ...company } =
    account;
  if (!user.active || company.deletionRequestedAt) {
    throw createAccountClosedError();
  }
  if (isRevoked || expiresAt <= now) {
    throw createSignedOutError();
  }
  if (addMilliseconds(lastUsedAt, RENEWAL_INTERVAL_MS) <= now) {
    await renewSession(context, sessionId);
  }
  return { user, company, sessionId };
};
