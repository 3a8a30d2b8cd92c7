// The app lock's service and state.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useAppState } from './useAppState';

export const AppLockContext = createContext(null);

export const useAppLock = () => useContext(AppLockContext);

/** Also true while a restored session's lock setting is being read. */
export const useIsAppLocked = () =>
  useStore(useAppLock().store, state => state.isLocked || state.isLoading);

/** Whether the user can see the screens: the app is in the foreground and not locked. */
export const useIsAppVisible = () => {
  const isLocked = useIsAppLocked();
  return useAppState() !== 'background' && !isLocked;
};
