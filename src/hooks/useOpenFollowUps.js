// Open follow-ups, the earliest due first.
import { useCallback } from 'react';
import { FOLLOW_UP_SORT_KEYS } from '../../domain/followUps';
import { useRecordList } from './useRecordList';

/** Lists those whose `fieldName` is `id`, or all when `id` is null. */
export const useOpenFollowUps = (fieldName, id) =>
  useRecordList('followUps', {
    params: { [fieldName]: id },
    predicate: useCallback(
      followUp => !followUp.completedAt && (!id || followUp[fieldName] === id),
      [fieldName, id],
    ),
    sortKeys: FOLLOW_UP_SORT_KEYS,
    isAscending: true,
  });
