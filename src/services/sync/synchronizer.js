// Reads the change feed. Start, reconnect, foreground, socket events and sent writes all lead here.
import { createStore } from 'zustand/vanilla';
import { createSerialRunner } from '../../utils/createSerialRunner';
import { addOpenRecords } from './openRecords';

// Covers a socket that died silently and an event lost with its server.
const IDLE_SYNC_INTERVAL_MS = 60000;
const RETRY_DELAYS_MS = [1000, 2000, 5000, 10000, 20000];
// On a weak signal, the whole working set cannot arrive within the usual timeout.
const EXTENDED_TIMEOUT_MS = 120000;

export const createSynchronizer = ({
  api,
  queryClient,
  workingSet,
  outbox,
}) => {
  const store = createStore(() => ({
    hasSynced: workingSet.getState().cursor !== null,
    error: null,
  }));
  let failureCount = 0;
  let timer;
  const deliveredEntries = [];
  let isStopped = false;

  const invalidateDependentQueries = ({ reset, changed, removed }) =>
    queryClient.invalidateQueries({
      predicate: ({ meta, state }) =>
        Boolean(meta?.dependsOn) &&
        (reset ||
          state.status === 'error' ||
          meta.dependsOn.some(name => changed[name] || removed[name])),
    });

  const readChanges = async () => {
    const sentEntries = outbox.listSentEntries();
    const response = await api.request({
      url: '/changes',
      params: { cursor: workingSet.getState().cursor },
      timeout: store.getState().error?.isTimeout
        ? EXTENDED_TIMEOUT_MS
        : undefined,
      isBackground: true,
    });
    const persisted = workingSet.applyFeedResponse(
      response.reset
        ? await addOpenRecords({ api, queryClient, workingSet }, response)
        : response,
    );
    // The response includes every write that was acknowledged before it was requested.
    outbox.hideEntries(sentEntries);
    deliveredEntries.push(...sentEntries);
    store.setState({ hasSynced: true, error: null });
    invalidateDependentQueries(response);
    // Until their results are stored, the entries are all that an offline restart could show.
    await persisted;
    await outbox.removeEntries(deliveredEntries.splice(0));
  };

  const scheduleSync = delayMs => {
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(runner.run, delayMs);
    }
  };

  const runner = createSerialRunner(async () => {
    try {
      await readChanges();
      failureCount = 0;
      scheduleSync(IDLE_SYNC_INTERVAL_MS);
    } catch (error) {
      store.setState({ error });
      scheduleSync(
        RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)],
      );
      failureCount += 1;
    }
  });

  // One lost request must not leave the app offline, with its outbox waiting, until the idle timer.
  api.store.subscribe(({ isOnline }, previousState) => {
    if (!isOnline && previousState.isOnline) {
      scheduleSync(RETRY_DELAYS_MS[1]);
    }
  });

  return {
    store,
    /** Never rejects: a failure is kept in `store` and retried. */
    sync: runner.run,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      runner.stop();
    },
  };
};
