// An endless list. Rows come from the device at once; the matching pages of the collection's
// list route are added to the working set as the user scrolls.
import orderBy from 'lodash-es/orderBy.js';
import { useEffect, useMemo, useState } from 'react';
import { getCollectionPath, PAGE_SIZE } from '../services/recordService';
import { useAccount, useSyncStatus } from './useAccount';
import { useDebouncedValue } from './useDebouncedValue';
import { useRecords } from './useRecords';
import { usePagedQuery } from './useServerQuery';

/** `predicate` and `sortKeys` must be stable, and must agree with what the route does for `params`. */
export const useRecordList = (
  collectionName,
  { params = {}, predicate, sortKeys, isAscending = false },
) => {
  const { workingSet, synchronizer } = useAccount();
  const { hasSynced, error: syncError } = useSyncStatus();
  const records = useRecords(collectionName);
  const paramsKey = JSON.stringify(params);
  const requestedParamsKey = useDebouncedValue(paramsKey);
  const [paging, setPaging] = useState({ paramsKey, pageCount: 1 });
  const pageCount = paging.paramsKey === paramsKey ? paging.pageCount : 1;

  const { query } = usePagedQuery({
    path: getCollectionPath(collectionName),
    params: JSON.parse(requestedParamsKey),
    onPage: pageItems => workingSet.addRecords(collectionName, pageItems),
    enabled: hasSynced,
    // The change feed keeps fetched records current.
    staleTime: Infinity,
  });
  const {
    hasNextPage,
    isFetching,
    isPending,
    error: pageError,
    fetchNextPage,
  } = query;
  const fetchedPageCount = query.data?.pages.length ?? 0;

  useEffect(() => {
    if (
      hasNextPage &&
      !isFetching &&
      !pageError &&
      fetchedPageCount < pageCount
    ) {
      fetchNextPage();
    }
  }, [
    hasNextPage,
    isFetching,
    pageError,
    fetchedPageCount,
    pageCount,
    fetchNextPage,
  ]);

  const matches = useMemo(
    () =>
      orderBy(
        records.filter(predicate),
        sortKeys,
        sortKeys.map(() => (isAscending ? 'asc' : 'desc')),
      ),
    [records, predicate, sortKeys, isAscending],
  );
  const items = useMemo(
    () => matches.slice(0, pageCount * PAGE_SIZE),
    [matches, pageCount],
  );

  return {
    items,
    matchCount: matches.length,
    isLoading: hasSynced
      ? isPending || isFetching || paramsKey !== requestedParamsKey
      : !syncError,
    error: hasSynced ? pageError : syncError,
    /** True when the server is unreachable and the rows are only those on the device. */
    isDeviceOnly: hasSynced && (pageError ?? syncError)?.code === 'unreachable',
    loadMore: () => {
      if (
        matches.length > items.length ||
        (hasNextPage && fetchedPageCount >= pageCount)
      ) {
        setPaging({ paramsKey, pageCount: pageCount + 1 });
      }
    },
    refresh: () => Promise.all([synchronizer.sync(), query.refetch()]),
  };
};
