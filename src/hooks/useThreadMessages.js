// A thread's messages, oldest first. Recent ones come from the device; earlier pages are fetched
// on demand and are not stored, so a long thread never enlarges the working set.
import { useEffect, useMemo, useState } from 'react';
import {
  orderThreadMessages,
  RECENT_MESSAGE_COUNT,
} from '../../domain/messages';
import { useRecordsWhere } from './useRecords';
import { usePagedQuery } from './useServerQuery';

export const useThreadMessages = thread => {
  const storedMessages = useRecordsWhere('messages', 'threadId', thread.id);
  const storedCount = storedMessages.filter(({ sequence }) => sequence).length;
  const [hasReachedTop, setHasReachedTop] = useState(false);
  const { query, items: fetchedMessages } = usePagedQuery({
    path: `/threads/${thread.id}/messages`,
    enabled:
      storedCount < thread.lastSequence &&
      (hasReachedTop || storedCount < RECENT_MESSAGE_COUNT),
    staleTime: Infinity,
    gcTime: 0,
  });
  const messages = useMemo(
    () => orderThreadMessages([...storedMessages, ...fetchedMessages]),
    [storedMessages, fetchedMessages],
  );
  const hasEarlierMessages =
    thread.lastSequence > 0 && messages[0]?.sequence !== 1;

  // Pages start at the newest message, so the first ones can hold only what the device has.
  const { hasNextPage, isSuccess, isFetching, fetchNextPage } = query;
  const needsAnotherPage =
    hasReachedTop &&
    hasNextPage &&
    isSuccess &&
    !isFetching &&
    fetchedMessages.length <= storedCount;
  useEffect(() => {
    if (needsAnotherPage) {
      fetchNextPage();
    }
  }, [needsAnotherPage, fetchNextPage]);

  return {
    messages,
    hasEarlierMessages,
    error: isFetching ? null : query.error,
    loadEarlierMessages: () => {
      setHasReachedTop(true);
      if (hasEarlierMessages && !isFetching) {
        fetchNextPage();
      }
    },
  };
};
