// A thread by id: the stored one, else the server's, else one derived from its lead or customer.
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { findLocalThread } from '../services/localThreads';
import { fetchThread } from '../services/messageService';
import { useAccount } from './useAccount';
import { useServerQuery } from './useServerQuery';

/** Returns `{ thread, error, retry }`. The id of a customer who has a lead resolves to that lead's thread. */
export const useThread = requestedId => {
  const { recordStore, workingSet, messageDrafts } = useAccount();
  const records = useStore(recordStore);
  const { data, error, refetch } = useServerQuery({
    queryKey: ['thread', requestedId],
    // The working set itself, because a queued message adds a derived thread to `records`.
    enabled: !workingSet.getState().records.threads?.[requestedId],
    fetchData: async api => {
      const thread = await fetchThread(api, requestedId);
      // The feed does not keep a thread current until it has a message.
      if (thread.lastMessageAt) {
        workingSet.addRecords('threads', [thread]);
      }
      return thread;
    },
  });
  const fetchedThread = error?.code === 'not_found' ? null : data;
  const thread = useMemo(
    () =>
      findLocalThread(records, fetchedThread?.id ?? requestedId) ??
      fetchedThread,
    [records, fetchedThread, requestedId],
  );
  const resolvedId = thread?.id ?? requestedId;
  useEffect(
    () => messageDrafts.moveDraft(requestedId, resolvedId),
    [messageDrafts, requestedId, resolvedId],
  );
  return { thread, error, retry: refetch };
};
