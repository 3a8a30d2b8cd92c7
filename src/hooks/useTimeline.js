// A record's activity, newest first. Its first page is kept on the device, to be read with no signal.
import { useEffect } from 'react';
import { getCollectionPath } from '../services/recordService';
import { getRecordKey } from '../services/sync/workingSet';
import { useAccount } from './useAccount';
import { useCachedRecord } from './useRecords';
import { usePagedQuery } from './useServerQuery';

/** `dependsOn` names other collections whose changes add entries to this timeline. */
export const useTimeline = (collectionName, id, dependsOn) => {
  const { workingSet } = useAccount();
  const recordKey = getRecordKey(collectionName, id);
  const savedTimeline = useCachedRecord('timelines', recordKey);
  const { query, items } = usePagedQuery({
    path: `${getCollectionPath(collectionName)}/${id}/activity`,
    params: { limit: 20 },
    dependsOn: [collectionName, ...dependsOn],
  });

  const firstPage = query.data?.pages[0];
  useEffect(() => {
    if (firstPage) {
      workingSet.saveTimeline(recordKey, firstPage.items);
    }
  }, [workingSet, recordKey, firstPage]);

  return {
    query,
    items: firstPage ? items : (savedTimeline?.activities ?? []),
  };
};
