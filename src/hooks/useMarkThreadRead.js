// Marks a thread read while it is on screen and the app is in the foreground.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { showError } from '../services/feedback';
import { createId } from '../utils/createId';
import { useSubmitWrite } from './useWrites';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

export const useMarkThreadRead = ({ id, unreadCount, lastSequence }) => {
  const submitWrite = useSubmitWrite();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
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
