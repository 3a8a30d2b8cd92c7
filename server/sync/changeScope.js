// Works out which rows of a collection a set of record_changes entries can affect.
import sql, { join } from 'sql-template-tag';
import { ALL_ROWS } from '../access/visibility.js';

export const listRecordIds = (changes, tableName, kind) =>
  changes
    .filter(change => change.tableName === tableName && change.kind === kind)
    .map(change => change.recordId);

export const hadAccess = (change, userId) =>
  change.previousUserIds === null || change.previousUserIds.includes(userId);

const combineAlternatives = conditions =>
  conditions.length > 0 ? sql`((${join(conditions, ') OR (')}))` : null;

/** Matches rows whose visibility depends on an 'access' entry. Returns null when none can. */
export const whereAccessChanged = (collection, changes) =>
  combineAlternatives(
    Object.entries(collection.accessFollows ?? {}).flatMap(
      ([tableName, buildCondition]) => {
        const ids = listRecordIds(changes, tableName, 'access');
        return ids.length > 0
          ? [buildCondition(ids, changes[0].companyId)]
          : [];
      },
    ),
  );

/** Matches rows that were saved or whose visibility may have changed. Returns null when none can. */
export const whereChanged = (collection, changes) => {
  const savedIds = listRecordIds(changes, collection.table, 'saved');
  const accessCondition = whereAccessChanged(collection, changes);
  return combineAlternatives(
    [
      savedIds.length > 0 && sql`t.id = ANY(${savedIds})`,
      accessCondition &&
        sql`${accessCondition} AND ${collection.whereSentOnAccessChange ?? ALL_ROWS}`,
    ].filter(Boolean),
  );
};

// Common values for a collection's `accessFollows`.
export const FOLLOWS_LEAD = {
  leads: leadIds => sql`t.lead_id = ANY(${leadIds})`,
};
export const FOLLOWS_JOB = {
  leads: (leadIds, companyId) =>
    sql`t.job_id = ANY(ARRAY(SELECT id FROM jobs WHERE company_id = ${companyId} AND lead_id = ANY(${leadIds})))`,
};
