// A thread's messages, oldest first. Recent ones come from the device; earlier pages are fetched
// on demand and are not stored, so a long thread never enlarges the working set.
import { useMemo } from 'react';
import { orderThreadMessages } from '../../domain/messages';
import { useRecordsWhere } from './useRecords';
import { usePagedQuery } from './useServerQuery';

export const useThreadMessages = thread => {
  const storedMessages = useRecordsWhere('messages', 'threadId', thread.id);
  const storedCount = storedMessages.filter(({ sequence }) => sequence).length;
  const { query, items: fetchedMessages } = usePagedQuery({
    path: `/threads/${thread.id}/messages`,
    enabled: storedCount < thread.lastSequence,
    staleTime: Infinity,
    gcTime: 0,
  });
  const messages = useMemo(
    () => orderThreadMessages([...storedMessages, ...fetchedMessages]),
    [storedMessages, fetchedMessages],
  );
  const hasEarlierMessages =
    thread.lastSequence > 0 && messages[0]?.sequence !== 1;

  return {
    messages,
    hasEarlierMessages,
    error: query.isFetching ? null : query.error,
    loadEarlierMessages: () => {
      if (hasEarlierMessages && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
};
