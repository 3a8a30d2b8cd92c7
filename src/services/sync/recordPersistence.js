// Persists the working set in shards, so that one changed record rewrites 1/16 of its collection.
import groupBy from 'lodash-es/groupBy.js';

const CACHE_PREFIX = 'cache/';
const SHARD_PREFIX = `${CACHE_PREFIX}records/`;
const CURSOR_NAME = `${CACHE_PREFIX}cursor`;
const SHARD_IDS = [...'0123456789abcdef'];

const getShardId = recordId => recordId.slice(-1);

export const createRecordPersistence = accountStorage => {
  let savedCursor = null;
  let savedRecords = {};

  const listDirtyShardIds = (collectionName, recordsById) => {
    const savedById = savedRecords[collectionName] ?? {};
    if (savedById === recordsById) {
      return [];
    }
    const changedIds = [
      ...Object.keys(savedById),
      ...Object.keys(recordsById),
    ].filter(id => savedById[id] !== recordsById[id]);
    return [...new Set(changedIds.map(getShardId))];
  };

  return {
    load: async () => {
      const { [CURSOR_NAME]: cursor = null, ...shards } =
        await accountStorage.readValues(CACHE_PREFIX);
      const records = {};
      for (const [name, shard] of Object.entries(shards)) {
        const [collectionName] = name.slice(SHARD_PREFIX.length).split('/');
        records[collectionName] ??= {};
        for (const record of shard) {
          records[collectionName][record.id] = record;
        }
      }
      savedCursor = cursor;
      savedRecords = records;
      return { cursor, records };
    },

    /** Writes the cursor and the changed shards atomically. Calls must not overlap. */
    save: async ({ cursor, records }) => {
      // Another browser tab may have stored its own shards since the last save.
      const { [CURSOR_NAME]: storedCursor = null } =
        await accountStorage.readValues(CURSOR_NAME);
      const values = { [CURSOR_NAME]: cursor };
      for (const [collectionName, recordsById] of Object.entries(records)) {
        const shardIds =
          storedCursor === savedCursor
            ? listDirtyShardIds(collectionName, recordsById)
            : SHARD_IDS;
        const shards =
          shardIds.length > 0 &&
          groupBy(recordsById, record => getShardId(record.id));
        for (const shardId of shardIds) {
          values[`${SHARD_PREFIX}${collectionName}/${shardId}`] =
            shards[shardId] ?? [];
        }
      }
      await accountStorage.writeValues(values);
      savedCursor = cursor;
      savedRecords = records;
    },
  };
};

export const removePersistedRecords = accountStorage =>
  accountStorage.removeValuesByPrefix(CACHE_PREFIX);
