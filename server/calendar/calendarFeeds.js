// Each user's private calendar address. Only the hash of its token is stored.
import sql from 'sql-template-tag';
import { generateToken, hashToken } from '../auth/tokens.js';
import { scopeToCompany } from '../context.js';
import { createNotFoundError } from '../http/errors.js';

/** Resolves to `{ createdAt }`, which is null while the feed is off. */
export const getCalendarFeedStatus = async ({ db, company, user }) =>
  (await db.queryRow(
    sql`SELECT created_at FROM calendar_feeds WHERE company_id = ${company.id} AND user_id = ${user.id}`,
  )) ?? { createdAt: null };

/** Replaces any earlier address. */
export const createCalendarFeed = async ({ db, config, user, now }) => {
  const token = generateToken();
  await db.execute(sql`
    INSERT INTO calendar_feeds (company_id, user_id, token_hash, created_at)
    VALUES (${user.companyId}, ${user.id}, ${hashToken(token)}, ${now})
    ON CONFLICT (company_id, user_id) DO UPDATE SET token_hash = excluded.token_hash, created_at = excluded.created_at`);
  return {
    url: `${config.publicUrl}/calendar/${token}/schedule.ics`,
    createdAt: now,
  };
};

export const revokeCalendarFeeds = async ({ db, company }, userIds) => {
  await db.execute(
    sql`DELETE FROM calendar_feeds WHERE company_id = ${company.id} AND user_id = ANY(${userIds})`,
  );
};

/** Resolves to a context that acts as the feed's user. Throws a 404 once the account is closed. */
export const authenticateCalendarToken = async (context, token) => {
  const user = await context.db.queryRow(sql`
    SELECT users.id, users.company_id, users.role, users.notify_lead_minutes
    FROM calendar_feeds
    JOIN users ON users.id = calendar_feeds.user_id
    JOIN companies ON companies.id = calendar_feeds.company_id
    WHERE token_hash = ${hashToken(token)} AND users.active
      AND users.deletion_requested_at IS NULL AND companies.deletion_requested_at IS NULL`);
  if (!user) {
    throw createNotFoundError();
  }
  return scopeToCompany({ ...context, user }, user.companyId);
};
