// Searches the device at once, and adds the server's results when they arrive.
import identity from 'lodash-es/identity.js';
import { useDeferredValue, useMemo } from 'react';
import { MIN_SEARCH_LENGTH } from '../../domain/globalSearch';
import {
  buildSearchIndex,
  fetchSearchResults,
  mergeSearches,
  searchDevice,
} from '../services/searchService';
import { useDebouncedValue } from './useDebouncedValue';
import { useRecordSelector } from './useRecordSelector';
import { useServerQuery } from './useServerQuery';

const NO_RECORDS = {};

/** Returns null while `query` is too short. */
export const useGlobalSearch = query => {
  // The index is built after the screen's first frame, while the user reaches for the first key.
  const records = useDeferredValue(useRecordSelector(identity), NO_RECORDS);
  const searchIndex = useMemo(() => buildSearchIndex(records), [records]);
  const isLongEnough = query.length >= MIN_SEARCH_LENGTH;
  const { data, error, isPending, refetch } = useServerQuery({
    queryKey: ['search', query],
    fetchData: api => fetchSearchResults(api, query),
    enabled: useDebouncedValue(query) === query && isLongEnough,
    dependsOn: ['leads', 'customers', 'quotes', 'jobs', 'insuranceClaims'],
  });
  if (!isLongEnough) {
    return null;
  }
  const deviceSearch = searchDevice(searchIndex, query);
  return {
    ...(data ? mergeSearches(deviceSearch, data) : deviceSearch),
    isLoading: isPending,
    error,
    retry: refetch,
  };
};
