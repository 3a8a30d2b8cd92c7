// A lead's jobs, newest first.
import { useCallback } from 'react';
import { JOB_SORT_KEYS } from '../../domain/jobs';
import { useRecordList } from './useRecordList';

export const useLeadJobs = leadId =>
  useRecordList('jobs', {
    params: { leadId },
    predicate: useCallback(job => job.leadId === leadId, [leadId]),
    sortKeys: JOB_SORT_KEYS,
  }).items;
