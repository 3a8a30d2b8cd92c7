// Marks an unread lead as read while its screen is in front.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { showError } from '../services/feedback';
import { useAppState } from './useAppState';
import { useSubmitWrite } from './useWrites';

export const useMarkLeadRead = ({ id, readAt, repeatedAt, createdAt }) => {
  const submitWrite = useSubmitWrite();
  const isAppActive = useAppState() === 'active';
  const isVisible = useIsFocused() && isAppActive;
  const requestedAt = repeatedAt ?? createdAt;
  // One receipt per request, so that a refused one is not queued again in a loop.
  const receiptedRequestRef = useRef(null);

  useEffect(() => {
    if (isVisible && !readAt && receiptedRequestRef.current !== requestedAt) {
      receiptedRequestRef.current = requestedAt;
      submitWrite('lead.markRead', { id, requestedAt }).catch(showError);
    }
  }, [id, isVisible, readAt, requestedAt, submitWrite]);
};
