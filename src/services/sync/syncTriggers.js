// Connects socket events, connectivity and the app's foreground state to the feed and the outbox.
import throttle from 'lodash-es/throttle.js';
import { AppState } from 'react-native';

const REFUSAL_SYNC_INTERVAL_MS = 10000;

/** Returns a function that removes every listener. */
export const startSyncTriggers = ({
  device,
  token,
  api,
  outbox,
  synchronizer,
}) => {
  const socket = device.openSocket(device.serverUrl, token);

  const resumeSync = () => {
    synchronizer.sync();
    outbox.flush();
  };

  socket.on('connect', resumeSync);
  socket.on('changes', synchronizer.sync);
  // The feed's answer tells a revoked session from a lost connection.
  socket.on('disconnect', synchronizer.sync);
  // Throttled, because a successful sync connects again.
  const syncAfterRefusal = throttle(
    synchronizer.sync,
    REFUSAL_SYNC_INTERVAL_MS,
  );
  socket.on('connect_error', () => {
    if (!socket.active) {
      syncAfterRefusal();
    }
  });

  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      resumeSync();
    }
  });
  const unsubscribers = [
    device.network.subscribe(isConnected =>
      isConnected ? resumeSync() : api.store.setState({ isOnline: false }),
    ),
    api.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) {
        resumeSync();
      }
    }),
    // socket.io does not retry after the server refuses or closes the connection.
    synchronizer.store.subscribe(({ error }) => {
      if (!error && !socket.active) {
        socket.connect();
      }
    }),
  ];
  resumeSync();

  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    appStateSubscription.remove();
    syncAfterRefusal.cancel();
    socket.off();
    socket.disconnect();
  };
};
