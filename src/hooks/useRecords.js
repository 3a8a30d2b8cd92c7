// Selects records from the working set, with pending writes laid over it.
import memoize from 'lodash-es/memoize.js';
import sortBy from 'lodash-es/sortBy.js';
import { useMemo } from 'react';
import { fetchRecord } from '../services/recordService';
import { useAccount } from './useAccount';
import { useRecordSelector } from './useRecordSelector';
import { useServerQuery } from './useServerQuery';

const NO_RECORDS = {};

// One array per version of a collection, shared by every component.
const listRecords = memoize(Object.values);
listRecords.cache = new WeakMap();

export const useRecordsById = collectionName =>
  useRecordSelector(records => records[collectionName] ?? NO_RECORDS);

export const useRecords = collectionName =>
  listRecords(useRecordsById(collectionName));

export const useRecordsWhere = (collectionName, fieldName, value) => {
  const records = useRecords(collectionName);
  return useMemo(
    () => records.filter(record => record[fieldName] === value),
    [records, fieldName, value],
  );
};

/** Returns the record if the device holds it. Never uses the network. */
export const useCachedRecord = (collectionName, id) =>
  useRecordSelector(records => records[collectionName]?.[id]);

/** Returns `{ record, error, retry }`, fetching a record that lies outside the working set. */
export const useRecord = (collectionName, id) => {
  const { workingSet } = useAccount();
  const record = useCachedRecord(collectionName, id);
  const { error, refetch } = useServerQuery({
    queryKey: ['record', collectionName, id],
    enabled: Boolean(id) && !record,
    fetchData: async api => {
      workingSet.addRecords(collectionName, [
        await fetchRecord(api, collectionName, id),
      ]);
      return null;
    },
  });
  return { record, error: record ? null : error, retry: refetch };
};

export const useActiveUsers = () => {
  const users = useRecordsWhere('users', 'active', true);
  return useMemo(() => sortBy(users, 'name'), [users]);
};
