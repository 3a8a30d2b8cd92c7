// The app's own outbox, synchronizer and socket logic, running without screens.
import { fileURLToPath } from 'node:url';
import { runnerImport } from 'vite';
import { createMemoryStorage } from '../../test/support/memoryStorage.js';

// The same mapping as the browser build's.
const alias = {
  'react-native': fileURLToPath(
    new URL('./reactNativeWeb.js', import.meta.url),
  ),
};

const importService = async path =>
  (await runnerImport(`./src/services/${path}`, { resolve: { alias } })).module;

const [{ openAccount }, { openSocket }, { startSyncTriggers }] =
  await Promise.all(
    ['account.js', 'sync/socket.js', 'sync/syncTriggers.js'].map(importService),
  );

/** Resolves to the app's account object for `session`, synchronizing with `server`. */
export const startAppClient = async (server, { token, user, company }) => {
  const socket = openSocket(server.url, token);
  const account = await openAccount({
    device: {
      serverUrl: server.url,
      httpAdapter: 'fetch',
      storage: createMemoryStorage(),
      openSocket: () => socket,
      // The device keeps its signal throughout, so no connectivity event prompts a retry.
      network: { subscribe: () => () => {} },
    },
    credentials: { token, userId: user.id, companyId: company.id },
  });
  account.start(services => {
    // Its own cleanup is unusable here: without a DOM, AppState returns no subscription to remove.
    startSyncTriggers(services);
    return () => socket.off().disconnect();
  });
  return account;
};
