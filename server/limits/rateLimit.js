// Fixed-window rate limits. The counters are in PostgreSQL, so they hold across servers.
import sql from 'sql-template-tag';
import { addMilliseconds } from '../../domain/time.js';
import { hashToken } from '../auth/tokens.js';
import { HttpError } from '../http/errors.js';

const DEFAULT_MESSAGE = 'Too many tries. Wait a few minutes and try again.';

/**
 * Counts one request against `key`, and throws a 429 past `limit` requests in `windowMs`.
 * Inside a transaction, a rollback also undoes the count, so failed attempts would be free.
 */
export const consumeRateLimit = async (
  { db, now },
  { key, limit, windowMs, message = DEFAULT_MESSAGE },
) => {
  const { requestCount, expiresAt } = await db.queryRow(sql`
    INSERT INTO rate_limits AS counter (key_hash, request_count, expires_at)
    VALUES (${hashToken(key)}, 1, ${addMilliseconds(now, windowMs)})
    ON CONFLICT (key_hash) DO UPDATE SET
      request_count = CASE WHEN counter.expires_at > ${now} THEN counter.request_count + 1 ELSE 1 END,
      expires_at = CASE WHEN counter.expires_at > ${now} THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING request_count, expires_at`);
  if (requestCount > limit) {
    throw new HttpError(429, 'rate_limited', message, {
      retryAfterSeconds: Math.ceil(
        (new Date(expiresAt) - new Date(now)) / 1000,
      ),
    });
  }
};

/** Undoes one consumeRateLimit call, for limits that count only failed attempts. */
export const refundRateLimit = ({ db }, { key }) =>
  db.execute(sql`
    UPDATE rate_limits SET request_count = greatest(request_count - 1, 0)
    WHERE key_hash = ${hashToken(key)}`);

export const resetRateLimit = ({ db }, { key }) =>
  db.execute(sql`DELETE FROM rate_limits WHERE key_hash = ${hashToken(key)}`);
