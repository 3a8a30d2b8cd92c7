// A lead's insurance claim, fetched when it lies outside the working set.
import { useCallback } from 'react';
import { useRecordList } from './useRecordList';

const SORT_KEYS = ['id'];

/** Returns undefined when the lead has none. */
export const useInsuranceClaim = leadId =>
  useRecordList('insuranceClaims', {
    params: { leadId },
    predicate: useCallback(claim => claim.id === leadId, [leadId]),
    sortKeys: SORT_KEYS,
  }).items[0];
