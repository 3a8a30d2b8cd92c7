// A feed cursor is a PostgreSQL snapshot, so it follows commit order without locking writers.
import sql from 'sql-template-tag';
import { DAY_MS } from '../../domain/time.js';
import { prepareStatement } from '../database/preparedStatements.js';
import { decodeCursor } from '../http/cursors.js';

// Restarting the feed evicts records that left the working set, which bounds device storage.
export const MAX_CURSOR_AGE_DAYS = 7;
const SNAPSHOT_PATTERN = /^\d+:\d+:[\d,]*$/;

/** Returns the cursor of a feed that starts at the transaction's snapshot. */
export const createFeedCursor = async ({ db, user, now }) => {
  // Transaction ids are not comparable across a restore or a failover; both change `databaseEpoch`.
  const { snapshot, databaseEpoch } = await db.queryRow(
    prepareStatement(sql`
    SELECT pg_current_snapshot()::text AS snapshot,
      md5(concat(extract(epoch FROM pg_postmaster_start_time()), 'record_changes'::regclass::oid,
        (SELECT max(name) FROM schema_migrations))) AS database_epoch`),
  );
  return {
    snapshot,
    scope: `${databaseEpoch}:${user.id}:${user.accessVersion}`,
    startedAt: now,
    recordCount: 0,
  };
};

/** Returns the decoded cursor, or null when the client must start afresh. */
export const parseResumableCursor = (encodedCursor, currentCursor) => {
  const cursor = decodeCursor(encodedCursor);
  const isResumable =
    cursor?.scope === currentCursor.scope &&
    SNAPSHOT_PATTERN.test(cursor.snapshot) &&
    Number.isInteger(cursor.recordCount) &&
    new Date(currentCursor.startedAt) - new Date(cursor.startedAt) <
      MAX_CURSOR_AGE_DAYS * DAY_MS;
  return isResumable ? cursor : null;
};
