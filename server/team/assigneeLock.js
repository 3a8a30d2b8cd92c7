// Keeps new work from being assigned to a user whose open work is being handed over.
import sql from 'sql-template-tag';
import { prepareStatement } from '../database/preparedStatements.js';

const toLockKey = ({ company }, userId) =>
  sql`hashtextextended(${`assignee:${company.id}:${userId}`}, 0)`;

/** Waits for the transactions that are assigning work to `userId`. Call it before locking any of that work. */
export const blockAssignments = (context, userId) =>
  context.db.execute(
    sql`SELECT pg_advisory_xact_lock(${toLockKey(context, userId)})`,
  );

/**
 * Resolves to false while `userId` is being deactivated. It never waits: the caller may hold a
 * row that the hand-over needs, and waiting would deadlock.
 */
export const tryLockAssignee = async (context, userId) => {
  const { isLocked } = await context.db.queryRow(
    prepareStatement(
      sql`SELECT pg_try_advisory_xact_lock_shared(${toLockKey(context, userId)}) AS is_locked`,
    ),
  );
  return isLocked;
};
