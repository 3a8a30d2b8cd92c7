import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { MAX_CURSOR_AGE_DAYS } from './feedCursor.js';

const IDEMPOTENCY_KEY_RETENTION_DAYS = 90;

const pruneSyncHistory = async ({ db, now }) => {
  const subtractDays = dayCount => addMilliseconds(now, -dayCount * DAY_MS);
  await db.execute(
    sql`DELETE FROM record_changes WHERE created_at < ${subtractDays(MAX_CURSOR_AGE_DAYS + 1)}`,
  );
  await db.execute(
    sql`DELETE FROM idempotency_keys WHERE created_at < ${subtractDays(IDEMPOTENCY_KEY_RETENTION_DAYS)}`,
  );
};

export default {
  pruneSyncHistory: { cron: '17 * * * *', run: pruneSyncHistory },
};
