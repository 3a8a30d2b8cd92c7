// React Native's app state: 'active', 'background', or on iOS 'inactive'.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

export const useAppState = () =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
