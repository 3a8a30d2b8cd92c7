// An endless list of quotes, newest first.
import { useMemo } from 'react';
import { createQuotePredicate, QUOTE_SORT_KEYS } from '../../domain/quotes';
import { useRecordList } from './useRecordList';
import { useToday } from './useToday';

export const useQuoteList = ({ q, status, leadId }) => {
  const today = useToday();
  const predicate = useMemo(
    () => createQuotePredicate({ q, status, leadId }, today),
    [q, status, leadId, today],
  );
  return useRecordList('quotes', {
    params: { q, status, leadId },
    predicate,
    sortKeys: QUOTE_SORT_KEYS,
  });
};
