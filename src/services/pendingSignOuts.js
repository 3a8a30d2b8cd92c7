// Ends on the server the sessions that were signed out on this device, however long it has no signal.
// The token is erased at once. What waits is the session's id, which can do nothing but end it.
import { createSerialRunner } from '../utils/createSerialRunner';
import { endSignedOutSession } from './authService';

const STORAGE_PREFIX = 'pendingSignOut/';

export const createPendingSignOuts = ({ storage, network }, publicApi) => {
  const sendSignOut = async storageKey => {
    await endSignedOutSession(
      publicApi,
      storageKey.slice(STORAGE_PREFIX.length),
    );
    await storage.removeItem(storageKey);
  };
  const sender = createSerialRunner(async () => {
    const pendingKeys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(STORAGE_PREFIX),
    );
    await Promise.all(pendingKeys.map(sendSignOut));
  });
  // After a failure, the next start, sign-in or reconnection tries again.
  const flush = () => sender.run().catch(() => {});
  network.subscribe(isConnected => isConnected && flush());

  return {
    flush,
    add: async ({ sessionId, api }) => {
      // Storage format 1 does not require the id.
      if (!sessionId) {
        api.post('/auth/sign-out').catch(() => {});
        return;
      }
      await storage.setItem(STORAGE_PREFIX + sessionId, 'true');
      flush();
    },
  };
};
