// Subscribes to the record store. The focused screen follows a change at once. Other screens follow
// together a moment later, so they never delay the answer to a tap.
import { NavigationContext } from '@react-navigation/native';
import throttle from 'lodash-es/throttle.js';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useAccount } from './useAccount';

const UNFOCUSED_DELAY_MS = 150;

const delayedListeners = new Set();

const notifyDelayedListeners = throttle(
  () => {
    const listeners = [...delayedListeners];
    delayedListeners.clear();
    listeners.forEach(listener => listener());
  },
  UNFOCUSED_DELAY_MS,
  { leading: false },
);

/** `selector` must return the same value for the same records. */
export const useRecordSelector = selector => {
  const { recordStore } = useAccount();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const unsubscribe = recordStore.subscribe(() => {
        if (!navigation || navigation.isFocused()) {
          listener();
        } else {
          delayedListeners.add(listener);
          notifyDelayedListeners();
        }
      });
      return () => {
        unsubscribe();
        delayedListeners.delete(listener);
      };
    },
    [recordStore, navigation],
  );
  return useSyncExternalStore(subscribe, () =>
    selector(recordStore.getState()),
  );
};
