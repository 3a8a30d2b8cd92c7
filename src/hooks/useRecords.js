// Selects records from the working set, with pending writes laid over it.
import sortBy from 'lodash-es/sortBy.js';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { fetchRecord } from '../services/recordService';
import { useAccount } from './useAccount';
import { useServerQuery } from './useServerQuery';

const NO_RECORDS = {};

export const useRecordsById = collectionName =>
  useStore(
    useAccount().recordStore,
    records => records[collectionName] ?? NO_RECORDS,
  );

export const useRecords = collectionName => {
  const recordsById = useRecordsById(collectionName);
  return useMemo(() => Object.values(recordsById), [recordsById]);
};

export const useRecordsWhere = (collectionName, fieldName, value) => {
  const records = useRecords(collectionName);
  return useMemo(
    () => records.filter(record => record[fieldName] === value),
    [records, fieldName, value],
  );
};

/** Returns the record if the device holds it. Never uses the network. */
export const useCachedRecord = (collectionName, id) =>
  useStore(useAccount().recordStore, records => records[collectionName]?.[id]);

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
