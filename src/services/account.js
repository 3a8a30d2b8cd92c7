// Everything that belongs to one signed-in user: API client, working set, outbox and synchronizer.
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createAccountStorage } from './accountStorage';
import { createApiClient } from './apiClient';
import { loadMessageDrafts } from './messageDrafts';
import { createOutbox } from './outbox/outbox';
import { applyOutboxEntries } from './outbox/overlay';
import { createSynchronizer } from './sync/synchronizer';
import { createWorkingSet } from './sync/workingSet';
import { writeTypes } from './writes';

// The synchronizer refetches queries, so react-query's own connectivity handling is off.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  refetchOnWindowFocus: false,
};

export const openAccount = async ({ device, credentials, onUnauthorized }) => {
  const { token, sessionId, userId, companyId } = credentials;
  const api = createApiClient({ ...device, token, onUnauthorized });
  const storage = createAccountStorage(device.storage, userId);
  const queryClient = new QueryClient({
    defaultOptions: { queries: QUERY_DEFAULTS },
  });

  // What screens read: `{ [collectionName]: { [id]: record } }`, with the outbox laid over it.
  const recordStore = createStore(() => ({}));
  const applyEntries = (records, entries) =>
    applyOutboxEntries(records, entries, { writeTypes, userId });
  let lastInputs = {};
  const refreshRecordStore = () => {
    const { records } = workingSet.getState();
    const { entries } = outbox.store.getState();
    if (records !== lastInputs.records || entries !== lastInputs.entries) {
      lastInputs = { records, entries };
      recordStore.setState(applyEntries(records, entries), true);
    }
  };

  const onSaveError = error => synchronizer.store.setState({ error });
  const [messageDrafts, workingSet, outbox] = await Promise.all([
    loadMessageDrafts(storage, onSaveError),
    createWorkingSet({
      queryClient,
      accountStorage: storage,
      onChange: refreshRecordStore,
      onSaveError,
    }),
    createOutbox({
      api,
      device,
      accountStorage: storage,
      tabChannel: device.openTabChannel?.(`outbox/${userId}`),
      writeTypes,
      describeEntry: entry =>
        writeTypes[entry.type].describe(
          entry.payload,
          applyEntries(recordStore.getState(), [entry]),
        ),
      onSent: () => synchronizer.sync(),
    }),
  ]);
  const synchronizer = createSynchronizer({
    api,
    queryClient,
    workingSet,
    outbox,
  });
  outbox.store.subscribe(refreshRecordStore);
  refreshRecordStore();
  let stopSyncTriggers;

  return {
    sessionId,
    userId,
    companyId,
    api,
    storage,
    queryClient,
    recordStore,
    workingSet,
    outbox,
    synchronizer,
    messageDrafts,
    /** `startTriggers` begins synchronizing, and returns a function that ends it. */
    start: startTriggers => {
      stopSyncTriggers = startTriggers({
        device,
        token,
        api,
        outbox,
        synchronizer,
      });
    },
    stop: async () => {
      stopSyncTriggers?.();
      outbox.stop();
      synchronizer.stop();
      await Promise.all([workingSet.stop(), messageDrafts.stop()]);
    },
  };
};
