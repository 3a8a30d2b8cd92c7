// Who is signed in on this device. `status` is 'loading', 'signedOut', 'signedIn' or 'failed'.
import { createStore } from 'zustand/vanilla';
import { createSerialRunner } from '../utils/createSerialRunner';
import { openAccount } from './account';
import { createAccountStorage } from './accountStorage';
import { createApiClient } from './apiClient';
import { feedbackStore } from './feedback';
import { createPendingSignOuts } from './pendingSignOuts';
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

  // Browser tabs share the stored session, so each tells the others when it changes.
  const tabChannel = device.openTabChannel?.('session');

  const eraseUserData = userId =>
    Promise.all([
      createAccountStorage(device.storage, userId).clear(),
      device.photoFiles.removeAll(userId),
    ]);

  const publicApi = createApiClient({
    ...device,
    // A device whose token expired before the account was closed learns of it only at sign-in.
    onUnauthorized: ({ code, body }) =>
      code === 'account_closed' && eraseUserData(body.userId),
  });
  const pendingSignOuts = createPendingSignOuts(device, publicApi);

  const stopAccount = account => {
    store.setState({ status: 'loading', account: null, hasSignedOut: true });
    // An open sheet or confirmation can name a customer.
    feedbackStore.setState(feedbackStore.getInitialState());
    return account.stop();
  };

  const closeAccount = async (
    account,
    { shouldKeepUnsentWork, notice = null },
  ) => {
    if (store.getState().account !== account) {
      return;
    }
    try {
      await stopAccount(account);
      await device.storage.removeItem(ACTIVE_ACCOUNT_KEY);
      tabChannel?.postMessage(null);
      await Promise.all([
        device.tokenStore.clearToken(),
        device.fileCache.clear(),
        shouldKeepUnsentWork
          ? removePersistedRecords(account.storage)
          : eraseUserData(account.userId),
      ]);
    } finally {
      store.setState({ status: 'signedOut', notice });
    }
  };

  const activateAccount = async (token, { sessionId, user, company }) => {
    const account = await openAccount({
      device,
      credentials: { token, sessionId, userId: user.id, companyId: company.id },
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

  const restoreSession = async () => {
    try {
      const [storedAccount, token] = await Promise.all([
        device.storage.getItem(ACTIVE_ACCOUNT_KEY),
        device.tokenStore.readToken(),
      ]);
      if (storedAccount && token) {
        await activateAccount(token, JSON.parse(storedAccount));
      } else {
        store.setState({ status: 'signedOut' });
      }
    } catch (error) {
      console.error('Session restore failed', error);
      store.setState({ status: 'failed' });
    }
  };

  const otherTabFollower = createSerialRunner(async () => {
    const { account } = store.getState();
    if (account) {
      await stopAccount(account);
    }
    await restoreSession();
  });
  tabChannel?.addEventListener('message', otherTabFollower.run);

  return {
    store,
    /** For calls that need no sign-in. */
    publicApi,

    restore: async () => {
      pendingSignOuts.flush();
      await restoreSession();
      if (store.getState().status === 'signedOut') {
        await device.tokenStore.clearToken();
      }
    },

    /** Takes the response of a sign-in or sign-up call. */
    begin: async ({ token, sessionId, user, company }) => {
      pendingSignOuts.flush();
      // Removed first, so that a crash cannot pair the new token with the previous account.
      await device.storage.removeItem(ACTIVE_ACCOUNT_KEY);
      await device.tokenStore.saveToken(token);
      await device.storage.setItem(
        ACTIVE_ACCOUNT_KEY,
        JSON.stringify({ sessionId, user, company }),
      );
      tabChannel?.postMessage(null);
      await activateAccount(token, { sessionId, user, company });
    },

    signOut: async ({ shouldKeepUnsentWork = false } = {}) => {
      const { account } = store.getState();
      // Together, so that the session ends even when erasing the device fails or is interrupted.
      await Promise.all([
        closeAccount(account, { shouldKeepUnsentWork }),
        pendingSignOuts.add(account),
      ]);
    },
  };
};
