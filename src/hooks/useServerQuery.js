// Reads data that lies outside the working set. A query refetches when the change feed
// reports a change in one of its `dependsOn` collections.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchPage } from '../services/recordService';
import { useAccount } from './useAccount';

// React runs a new screen's effects before it draws the screen, and starting a request takes time.
const waitForNextTask = () => new Promise(resolve => setTimeout(resolve));

export const useServerQuery = ({ fetchData, dependsOn = [], ...options }) => {
  const { api, queryClient } = useAccount();
  return useQuery(
    {
      ...options,
      queryFn: async () => {
        await waitForNextTask();
        return fetchData(api);
      },
      meta: { dependsOn },
    },
    queryClient,
  );
};

/** Pages through a list route. `onPage` receives each page's items. */
export const usePagedQuery = ({
  path,
  params,
  dependsOn = [],
  onPage,
  ...options
}) => {
  const { api, queryClient } = useAccount();
  const query = useInfiniteQuery(
    {
      ...options,
      queryKey: ['pages', path, params],
      queryFn: async ({ pageParam }) => {
        await waitForNextTask();
        const page = await fetchPage(api, path, {
          ...params,
          cursor: pageParam,
        });
        onPage?.(page.items);
        return page;
      },
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
      meta: { dependsOn },
    },
    queryClient,
  );
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return { query, items };
};
