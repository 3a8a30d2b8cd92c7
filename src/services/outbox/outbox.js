// The one queue for field work: each write is stored, shown at once, and sent when possible.
import { createId } from '../../utils/createId';
import { ApiError } from '../apiClient';
import { loadOutboxEntries } from './outboxEntries';
import {
  isRefusal,
  listEntriesToDiscard,
  shiftLaterVersions,
} from './outboxRules';
import { createOutboxSender } from './outboxSender';

const SERVER_RESULT_TIMEOUT_MS = 5000;

export const createOutbox = async ({
  api,
  device,
  accountStorage,
  writeTypes,
  onSent,
}) => {
  const outboxEntries = await loadOutboxEntries(accountStorage);
  const { store, listEntries, appendEntry, updateEntry } = outboxEntries;
  const { flush, stop } = createOutboxSender({
    api,
    device,
    writeTypes,
    listEntries,
    updateEntry,
    onSent,
  });
  const findEntry = entryId =>
    listEntries().find(entry => entry.id === entryId);

  const removeEntries = async entries => {
    await outboxEntries.removeEntries(entries);
    await Promise.allSettled(
      entries.map(entry =>
        writeTypes[entry.type].cleanUp?.(entry.payload, { device }),
      ),
    );
  };

  /** Resolves when no entry matching `predicate` is pending, the app is offline, or `timeoutMs` passes. */
  const waitWhilePending = (predicate, timeoutMs) =>
    new Promise(resolve => {
      const finishWaiting = () => {
        clearTimeout(timer);
        unsubscribers.forEach(unsubscribe => unsubscribe());
        resolve();
      };
      const checkEntries = () => {
        if (
          !api.store.getState().isOnline ||
          !listEntries().some(
            entry => entry.state === 'pending' && predicate(entry),
          )
        ) {
          finishWaiting();
        }
      };
      const timer = setTimeout(finishWaiting, timeoutMs);
      const unsubscribers = [
        store.subscribe(checkEntries),
        api.store.subscribe(checkEntries),
      ];
      checkEntries();
    });

  const throwIfRefused = async entryId => {
    await waitWhilePending(
      entry => entry.id === entryId,
      SERVER_RESULT_TIMEOUT_MS,
    );
    const entry = findEntry(entryId);
    if (entry?.state === 'failed' && isRefusal(entry.error)) {
      // The caller still holds the input, so files in the payload are not cleaned up.
      await outboxEntries.removeEntries([entry]);
      throw new ApiError({
        status: entry.error.status,
        data: entry.error.body,
      });
    }
  };

  return {
    store,
    flush,
    stop,
    removeEntries,
    listSentEntries: () =>
      listEntries().filter(entry => entry.state === 'sent'),

    /**
     * Resolves once the write is stored. With `waitForServer`, a refusal that arrives within
     * SERVER_RESULT_TIMEOUT_MS is thrown as an ApiError and the write is withdrawn.
     */
    submit: async (type, payload, { waitForServer = false } = {}) => {
      const {
        isCreate = false,
        isSilent = false,
        listDependencyIds,
        getOrderKey,
      } = writeTypes[type];
      const id = createId();
      await appendEntry({
        id,
        type,
        payload,
        isCreate,
        isSilent,
        orderKey: getOrderKey?.(payload) ?? null,
        recordId: payload.id,
        dependencyIds: listDependencyIds?.(payload).filter(Boolean) ?? [],
        createdAt: new Date().toISOString(),
        state: 'pending',
        attemptCount: 0,
        retryAtMs: 0,
        error: null,
      });
      flush();
      if (waitForServer) {
        await throwIfRefused(id);
      }
    },

    /** Call before an online-only action on a record. Throws unless its queued writes have all arrived. */
    waitUntilSent: async recordId => {
      flush();
      await waitWhilePending(
        entry => entry.recordId === recordId,
        4 * SERVER_RESULT_TIMEOUT_MS,
      );
      const unsentEntry = listEntries().find(
        entry => entry.recordId === recordId && entry.state !== 'sent',
      );
      if (unsentEntry) {
        const { status, body } = unsentEntry.error ?? {};
        throw new ApiError(status ? { status, data: body } : undefined);
      }
    },

    /** `payloadChanges` resolves a conflict, for example with a newer `version`. */
    retry: async (entryId, payloadChanges) => {
      const entry = findEntry(entryId);
      const payload = { ...entry.payload, ...payloadChanges };
      await Promise.all(
        shiftLaterVersions(
          listEntries(),
          entry,
          payload.version - entry.payload.version,
        ).map(updateEntry),
      );
      await updateEntry({
        ...entry,
        payload,
        state: 'pending',
        attemptCount: 0,
        retryAtMs: 0,
        error: null,
      });
      flush();
    },

    discard: async entryId => {
      const entry = findEntry(entryId);
      if (!entry || entry.state === 'sent') {
        throw new Error('That change has already been sent.');
      }
      await Promise.all(
        shiftLaterVersions(listEntries(), entry, -1).map(updateEntry),
      );
      await removeEntries(listEntriesToDiscard(listEntries(), entry));
      flush();
    },
  };
};
