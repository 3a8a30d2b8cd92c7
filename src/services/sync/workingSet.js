// The server's records on this device: by id in react-query, and persisted per account.
import isEqual from 'lodash-es/isEqual.js';
import { createSerialRunner } from '../../utils/createSerialRunner';
import { createRecordPersistence } from './recordPersistence';

const QUERY_KEY = ['workingSet'];

export const getRecordKey = (collectionName, id) => `${collectionName}/${id}`;

/** Unchanged records keep their identity, so their rows do not render again. */
const mergeCollection = (
  currentById = {},
  { isReset, changedRecords = [], removedIds = [] },
) => {
  const nextById = isReset ? {} : { ...currentById };
  removedIds.forEach(id => delete nextById[id]);
  for (const record of changedRecords) {
    nextById[record.id] = isEqual(currentById[record.id], record)
      ? currentById[record.id]
      : record;
  }
  return nextById;
};

export const createWorkingSet = async ({
  queryClient,
  accountStorage,
  onChange,
  onSaveError,
}) => {
  const persistence = createRecordPersistence(accountStorage);
  queryClient.setQueryDefaults(QUERY_KEY, {
    gcTime: Infinity,
    structuralSharing: false,
  });
  queryClient.setQueryData(QUERY_KEY, await persistence.load());

  /** Returns `{ cursor, records: { [collectionName]: { [id]: record } } }`. */
  const getState = () => queryClient.getQueryData(QUERY_KEY);
  const saver = createSerialRunner(() => persistence.save(getState()));

  // A fetch that was in flight when the feed removed a record must not bring it back.
  const removedKeys = new Set();

  const setState = state => {
    queryClient.setQueryData(QUERY_KEY, state);
    onChange();
    return saver.run();
  };

  const putRecords = (collectionName, changedRecords) => {
    const { cursor, records } = getState();
    const merged = mergeCollection(records[collectionName], { changedRecords });
    return setState({
      cursor,
      records: { ...records, [collectionName]: merged },
    }).catch(onSaveError);
  };

  return {
    getState,

    /** Resolves once the change is persisted. */
    applyFeedResponse: ({ reset, changed, cursor, ...response }) => {
      const keys = Object.entries(response.removed).flatMap(([name, ids]) =>
        ids.map(id => getRecordKey(name, id)),
      );
      if (reset) {
        removedKeys.clear();
      }
      keys.forEach(key => removedKeys.add(key));
      const removed =
        keys.length > 0 ? { ...response.removed, timelines: keys } : {};
      const current = getState().records;
      const names = Object.keys({
        ...(reset && current),
        ...changed,
        ...removed,
      });
      const records = names.length > 0 ? { ...current } : current;
      for (const name of names) {
        records[name] = mergeCollection(current[name], {
          isReset: reset,
          changedRecords: changed[name],
          removedIds: removed[name],
        });
      }
      return setState({ cursor, records });
    },

    /** Adds records fetched outside the feed. Records already held are skipped: the feed keeps those current. */
    addRecords: async (collectionName, fetchedRecords) => {
      const heldById = getState().records[collectionName] ?? {};
      const newRecords = fetchedRecords.filter(
        ({ id }) =>
          !heldById[id] && !removedKeys.has(getRecordKey(collectionName, id)),
      );
      if (newRecords.length > 0) {
        await putRecords(collectionName, newRecords);
      }
    },

    /** Keeps a record's latest activity for reading offline, until the feed resets or removes the record. */
    saveTimeline: (recordKey, activities) =>
      putRecords('timelines', [{ id: recordKey, activities }]),

    stop: saver.stop,
  };
};
