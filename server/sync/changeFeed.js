// The change feed: the whole working set at first, then what changed or was removed since a cursor.
import mapValues from 'lodash-es/mapValues.js';
import sumBy from 'lodash-es/sumBy.js';
import sql, { raw } from 'sql-template-tag';
import { selectRecordsAsJson } from '../access/recordJson.js';
import { encodeCursor } from '../http/cursors.js';
import { joinJsonArray, joinJsonObject, JsonText } from '../http/jsonText.js';
import {
  hadAccess,
  listRecordIds,
  whereAccessChanged,
  whereChanged,
} from './changeScope.js';
import { createFeedCursor, parseResumableCursor } from './feedCursor.js';

// Past either limit, sending the working set afresh costs less than continuing.
const MAX_CHANGES_PER_RESPONSE = 2000;
const MAX_RECORDS_PER_CURSOR = 10000;

const selectChangesSince = ({ db, company }, previousSnapshot) =>
  db.queryRows(sql`
    SELECT company_id, table_name, record_id, kind, previous_user_ids FROM record_changes
    WHERE company_id = ${company.id}
      AND transaction_id >= pg_snapshot_xmin(${previousSnapshot}::pg_snapshot)
      AND transaction_id < pg_snapshot_xmax(pg_current_snapshot())
      AND NOT pg_visible_in_snapshot(transaction_id, ${previousSnapshot}::pg_snapshot)
    LIMIT ${MAX_CHANGES_PER_RESPONSE + 1}`);

const selectRevokedIds = async ({ db, company, user }, collection, changes) => {
  const where = whereAccessChanged(
    collection,
    changes.filter(change => hadAccess(change, user.id)),
  );
  if (!where) {
    return [];
  }
  const rows = await db.queryRows(sql`
    SELECT t.id FROM ${raw(collection.table)} t
    WHERE t.company_id = ${company.id} AND ${where} AND (${collection.whereVisible(user)}) IS NOT TRUE`);
  return rows.map(row => row.id);
};

export const listSyncedCollections = ({ collections }) =>
  collections.filter(collection => collection.defineWorkingSet);

const readWorkingSet = async context =>
  Object.fromEntries(
    await Promise.all(
      listSyncedCollections(context).map(async collection => [
        collection.name,
        await selectRecordsAsJson(
          context,
          collection,
          await collection.defineWorkingSet(context),
        ),
      ]),
    ),
  );

const readDelta = async (context, changes) => {
  const changed = {};
  const removed = {};
  for (const collection of listSyncedCollections(context)) {
    const where = whereChanged(collection, changes);
    const records = where
      ? await selectRecordsAsJson(context, collection, { where })
      : [];
    const removedIds = [
      ...listRecordIds(changes, collection.table, 'deleted'),
      ...(await selectRevokedIds(context, collection, changes)),
    ];
    if (records.length > 0) {
      changed[collection.name] = records;
    }
    if (removedIds.length > 0) {
      removed[collection.name] = removedIds;
    }
  }
  return { changed, removed };
};

const serializeFeed = ({ changed, ...members }) =>
  new JsonText(
    joinJsonObject({
      ...mapValues(members, value => JSON.stringify(value)),
      changed: joinJsonObject(mapValues(changed, joinJsonArray)),
    }),
  );

/** Resolves to `{ reset, changed, removed, cursor }` as JsonText. Clients apply `removed` before `changed`. */
export const readChangeFeed = (requestContext, encodedCursor) =>
  requestContext.db.runSnapshot(async db => {
    const context = { ...requestContext, db };
    const currentCursor = await createFeedCursor(context);
    const previousCursor = parseResumableCursor(encodedCursor, currentCursor);
    const changes =
      previousCursor &&
      (await selectChangesSince(context, previousCursor.snapshot));
    if (
      !changes ||
      changes.length > MAX_CHANGES_PER_RESPONSE ||
      previousCursor.recordCount > MAX_RECORDS_PER_CURSOR
    ) {
      return serializeFeed({
        reset: true,
        changed: await readWorkingSet(context),
        removed: {},
        cursor: encodeCursor(currentCursor),
      });
    }
    const delta = await readDelta(context, changes);
    const recordCount =
      previousCursor.recordCount +
      sumBy(Object.values(delta.changed), 'length');
    return serializeFeed({
      reset: false,
      ...delta,
      cursor: encodeCursor({
        ...previousCursor,
        snapshot: currentCursor.snapshot,
        recordCount,
      }),
    });
  });
