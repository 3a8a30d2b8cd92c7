// The app lock's service and state.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useAppState } from './useAppState';

export const AppLockContext = createContext(null);

export const useAppLock = () => useContext(AppLockContext);

/** Whether the user can see the screens: the app is in the foreground and not locked. */
export const useIsAppVisible = () => {
  const { isLocked, isLoading } = useStore(useAppLock().store);
  return useAppState() !== 'background' && !isLocked && !isLoading;
};
