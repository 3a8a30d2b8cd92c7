// Bearer-token sessions. Use extends a session, up to a fixed maximum age.
import DataLoader from 'dataloader';
import memoize from 'lodash-es/memoize.js';
import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../domain/time.js';
import { listJsonColumns, toIsoInstant } from '../access/recordJson.js';
import { prepareStatement } from '../database/preparedStatements.js';
import { insertRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import { isPurgedToken } from './purgedTokens.js';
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

/** Resolves to `{ token, sessionId }`. */
export const createSession = async (
  { db, logger, user, clientIp, now },
  deviceName,
) => {
  const token = generateToken();
  const { id } = await insertRow(db, 'sessions', {
    companyId: user.companyId,
    userId: user.id,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
    expiresAt: addMilliseconds(now, IDLE_TIMEOUT_MS),
  });
  logger.info({ userId: user.id, ip: clientIp }, 'session started');
  return { token, sessionId: id };
};

let companyColumns;

/** Resolves to each token's account, or null. */
const selectAccounts = async (db, tokenHashes) => {
  companyColumns ??= await listJsonColumns(db, sql`SELECT * FROM companies`);
  // A JSON parameter has a fixed row estimate, so PostgreSQL reuses one plan; an array's does not.
  const rows = await db.queryRows(
    prepareStatement(sql`
      SELECT (
        SELECT json_build_object(
          'sessionId', sessions.id, 'isRevoked', sessions.is_revoked,
          'lastUsedAt', ${toIsoInstant('sessions.last_used_at')},
          'expiresAt', ${toIsoInstant('sessions.expires_at')},
          'user', json_build_object(
            'id', users.id, 'companyId', users.company_id, 'name', users.name, 'email', users.email,
            'role', users.role, 'active', users.active, 'accessVersion', users.access_version),
          'company', company)
        FROM sessions
        JOIN users ON users.id = sessions.user_id
        JOIN (SELECT ${companyColumns} FROM companies) company ON company.id = sessions.company_id
        WHERE sessions.token_hash = requested.value
      ) AS account
      FROM json_array_elements_text(${JSON.stringify(tokenHashes)}) WITH ORDINALITY AS requested
      ORDER BY requested.ordinality`),
  );
  return rows.map(row => row.account);
};

// Requests that arrive in one turn of the event loop share a query. It starts after they have all
// arrived and nothing is cached, so a revoked token fails at once.
const getAccountLoader = memoize(
  db =>
    new DataLoader(tokenHashes => selectAccounts(db, tokenHashes), {
      cache: false,
      batchScheduleFn: setImmediate,
    }),
);

const renewSession = ({ db, now }, sessionId) =>
  db.execute(sql`
    UPDATE sessions SET last_used_at = ${now},
      expires_at = least(${addMilliseconds(now, IDLE_TIMEOUT_MS)}, created_at + make_interval(days => ${MAX_AGE_DAYS}))
    WHERE id = ${sessionId}`);

/** Resolves to `{ user, company, sessionId }`. */
export const authenticateToken = async (context, token) => {
  const { db, now } = context;
  if (typeof token !== 'string') {
    throw createSignedOutError();
  }
  const account = await getAccountLoader(db).load(hashToken(token));
  if (!account) {
    throw (await isPurgedToken(context, token))
      ? createAccountClosedError()
      : createSignedOutError();
  }
  const { user, sessionId, isRevoked, lastUsedAt, expiresAt, company } =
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
