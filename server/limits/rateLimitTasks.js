import sql from 'sql-template-tag';

const pruneRateLimits = ({ db, now }) =>
  db.execute(sql`DELETE FROM rate_limits WHERE expires_at <= ${now}`);

export default {
  pruneRateLimits: { cron: '23 * * * *', run: pruneRateLimits },
};
