// An endless list of the leads that match `filters`, ordered by their score at this minute.
import { useMemo } from 'react';
import { canSeeLead } from '../../domain/access';
import { scoreLead } from '../../domain/leadScore';
import { createLeadPredicate } from '../../domain/leads';
import { getSearchText } from '../../domain/search';
import { useAccount, useCurrentUser } from './useAccount';
import { useNow } from './useNow';
import { useRecordList } from './useRecordList';

/** `filters` must be stable. Returns the result of useRecordList, plus `now`, `listAllMatches()` and `prepareSearch()`. */
export const useLeadList = filters => {
  const { recordStore } = useAccount();
  const now = useNow();
  const user = useCurrentUser();
  const predicate = useMemo(() => {
    const matchesFilters = createLeadPredicate(filters);
    return lead => canSeeLead(user, lead) && matchesFilters(lead);
  }, [filters, user]);
  // Only a new lead's score depends on the time, and it must drop with no signal too.
  const sortKeys = useMemo(
    () => [
      lead => (lead.status === 'new' ? scoreLead(lead, now).score : lead.score),
      'createdAt',
      'id',
    ],
    [now],
  );
  const listLeads = () => Object.values(recordStore.getState().leads ?? {});
  return {
    ...useRecordList('leads', { params: filters, predicate, sortKeys }),
    now,
    listAllMatches: () => listLeads().filter(predicate),
    /** Fills the search text cache, so that the first keystroke does not. */
    prepareSearch: () => listLeads().forEach(getSearchText),
  };
};
