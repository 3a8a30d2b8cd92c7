// Searches the device at once, and adds the server's results when they arrive.
import once from 'lodash-es/once.js';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { MIN_SEARCH_LENGTH } from '../../domain/globalSearch';
import {
  buildSearchIndex,
  fetchSearchResults,
  mergeSearches,
  searchDevice,
} from '../services/searchService';
import { useAccount } from './useAccount';
import { useDebouncedValue } from './useDebouncedValue';
import { useServerQuery } from './useServerQuery';

/** Returns null while `query` is too short. */
export const useGlobalSearch = query => {
  const records = useStore(useAccount().recordStore);
  const getSearchIndex = useMemo(
    () => once(() => buildSearchIndex(records)),
    [records],
  );
  const isLongEnough = query.length >= MIN_SEARCH_LENGTH;
  const { data, error, isPending, refetch } = useServerQuery({
    queryKey: ['search', query],
    fetchData: api => fetchSearchResults(api, query),
    enabled: useDebouncedValue(query) === query && isLongEnough,
    dependsOn: ['leads', 'customers', 'quotes', 'jobs'],
  });
  if (!isLongEnough) {
    return null;
  }
  const deviceSearch = searchDevice(getSearchIndex(), query);
  return {
    ...(data ? mergeSearches(deviceSearch, data) : deviceSearch),
    isLoading: isPending,
    error,
    retry: refetch,
  };
};
