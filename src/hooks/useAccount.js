// The signed-in account's services, user and company.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { isOwner } from '../../domain/access';

export const AccountContext = createContext(null);

export const useAccount = () => useContext(AccountContext);

export const useCurrentUser = () => {
  const { recordStore, userId } = useAccount();
  return useStore(recordStore, records => records.users[userId]);
};

export const useIsOwner = () => isOwner(useCurrentUser());

export const useCompany = () => {
  const { recordStore, companyId } = useAccount();
  return useStore(recordStore, records => records.companies[companyId]);
};

export const useIsOnline = () =>
  useStore(useAccount().api.store, state => state.isOnline);

/** Returns `{ hasSynced, error }`. `hasSynced` is false until the first working set has arrived. */
export const useSyncStatus = () => {
  const { store } = useAccount().synchronizer;
  return {
    hasSynced: useStore(store, state => state.hasSynced),
    error: useStore(store, state => state.error),
  };
};
