// The server's records on this device: by id in react-query, and persisted per account.
import isEqual from 'lodash-es/isEqual.js';
import { createSerialRunner } from '../../utils/createSerialRunner';
import { createRecordPersistence } from './recordPersistence';

const QUERY_KEY = ['workingSet'];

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

  const setState = state => {
    queryClient.setQueryData(QUERY_KEY, state);
    onChange();
    return saver.run();
  };

  return {
    getState,

    /** Resolves once the change is persisted. */
    applyFeedResponse: ({ reset, changed, removed, cursor }) => {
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
      const { cursor, records } = getState();
      const changedRecords = fetchedRecords.filter(
        record => !records[collectionName]?.[record.id],
      );
      if (changedRecords.length > 0) {
        const merged = mergeCollection(records[collectionName], {
          changedRecords,
        });
        await setState({
          cursor,
          records: { ...records, [collectionName]: merged },
        }).catch(onSaveError);
      }
    },

    stop: saver.stop,
  };
};
