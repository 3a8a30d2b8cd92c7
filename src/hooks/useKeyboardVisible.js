// Whether the on-screen keyboard is open.
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribeToKeyboard = listener => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

export const useKeyboardVisible = () =>
  useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
