// Marks a thread read while it is on screen and the app is in the foreground.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { showError } from '../services/feedback';
import { createId } from '../utils/createId';
import { useAppState } from './useAppState';
import { useSubmitWrite } from './useWrites';

export const useMarkThreadRead = ({ id, unreadCount, lastSequence }) => {
  const submitWrite = useSubmitWrite();
  const isFocused = useIsFocused();
  const isInForeground = useAppState() === 'active';
  const shouldMarkRead = unreadCount > 0 && isFocused && isInForeground;

  useEffect(() => {
    if (shouldMarkRead) {
      submitWrite('thread.read', {
        id: createId(),
        threadId: id,
        sequence: lastSequence,
      }).catch(showError);
    }
  }, [shouldMarkRead, submitWrite, id, lastSequence]);
};
