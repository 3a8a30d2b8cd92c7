// Who is signed in on this device. `status` is 'loading', 'signedOut', 'signedIn' or 'failed'.
import { createStore } from 'zustand/vanilla';
import { openAccount } from './account';
import { createApiClient } from './apiClient';
import { removePersistedRecords } from './sync/recordPersistence';
import { startSyncTriggers } from './sync/syncTriggers';

// The iOS keychain survives a reinstall and this key does not, so a token counts only beside it.
const ACTIVE_ACCOUNT_KEY = 'activeAccount';

export const createSession = device => {
  const store = createStore(() => ({
    status: 'loading',
    account: null,
    notice: null,
    hasSignedOut: false,
  }));

  const closeAccount = async (
    account,
    { shouldKeepUnsentWork, notice = null },
  ) => {
    if (store.getState().account !== account) {
      return;
    }
    store.setState({ status: 'loading', account: null });
    try {
      await account.stop();
      await device.storage.removeItem(ACTIVE_ACCOUNT_KEY);
      await Promise.all([
        device.tokenStore.clearToken(),
        device.fileCache.clear(),
        ...(shouldKeepUnsentWork
          ? [removePersistedRecords(account.storage)]
          : [
              account.storage.clear(),
              device.photoFiles.removeAll(account.userId),
            ]),
      ]);
    } finally {
      store.setState({ status: 'signedOut', hasSignedOut: true, notice });
    }
  };

  const activateAccount = async (token, { user, company }) => {
    const account = await openAccount({
      device,
      credentials: { token, userId: user.id, companyId: company.id },
      onUnauthorized: error =>
        closeAccount(account, {
          shouldKeepUnsentWork: error.code !== 'account_closed',
          notice: error.message,
        }),
    });
    await account.workingSet.addRecords('users', [user]);
    await account.workingSet.addRecords('companies', [company]);
    store.setState({ status: 'signedIn', account, notice: null });
    account.start(startSyncTriggers);
  };

  return {
    store,
    /** For calls that need no sign-in. */
    publicApi: createApiClient(device),

    restore: async () => {
      try {
        const [storedAccount, token] = await Promise.all([
          device.storage.getItem(ACTIVE_ACCOUNT_KEY),
          device.tokenStore.readToken(),
        ]);
        if (storedAccount && token) {
          await activateAccount(token, JSON.parse(storedAccount));
        } else {
          await device.tokenStore.clearToken();
          store.setState({ status: 'signedOut' });
        }
      } catch (error) {
        console.error('Session restore failed', error);
        store.setState({ status: 'failed' });
      }
    },

    /** Takes the response of a sign-in or sign-up call. */
    begin: async ({ token, user, company }) => {
      // Removed first, so that a crash cannot pair the new token with the previous account.
      await device.storage.removeItem(ACTIVE_ACCOUNT_KEY);
      await device.tokenStore.saveToken(token);
      await device.storage.setItem(
        ACTIVE_ACCOUNT_KEY,
        JSON.stringify({ user, company }),
      );
      await activateAccount(token, { user, company });
    },

    signOut: async ({ shouldKeepUnsentWork = false } = {}) => {
      const { account } = store.getState();
      // Signing out works offline: the token is erased here and expires on the server.
      account.api.post('/auth/sign-out').catch(() => {});
      await closeAccount(account, { shouldKeepUnsentWork });
    },
  };
};
