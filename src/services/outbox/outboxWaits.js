// Lets a caller wait, for a bounded time, for the server's answer to queued writes.
import { ApiError } from '../apiClient';
import { listSendableEntries, mapErrorsByEntryId } from './outboxRules';

const ANSWER_TIMEOUT_MS = 3000;
const DELIVERY_TIMEOUT_MS = 20000;

/** Rebuilds the ApiError that an entry stores. With no `error`, it says that a connection is needed. */
export const restoreApiError = error =>
  new ApiError(
    error?.status ? { status: error.status, data: error.body } : undefined,
  );

export const createOutboxWaits = (api, { store, listEntries }) => {
  /** Resolves when no sendable entry matches `predicate`, the app is offline, or `timeoutMs` passes. */
  const waitWhileSending = (predicate, timeoutMs) =>
    new Promise(resolve => {
      const finishWaiting = () => {
        clearTimeout(timer);
        unsubscribers.forEach(unsubscribe => unsubscribe());
        resolve();
      };
      const checkEntries = () => {
        if (
          !api.store.getState().isOnline ||
          !listSendableEntries(listEntries()).some(predicate)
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

  const isQueueStalled = () =>
    listSendableEntries(listEntries()).some(
      ({ isBulk, createdAt }) =>
        !isBulk && Date.now() - new Date(createdAt) >= ANSWER_TIMEOUT_MS,
    );

  return {
    /** On a weak signal only the first save waits: the later ones find the queue stalled. */
    waitForAnswer: async entryId => {
      if (!isQueueStalled()) {
        await waitWhileSending(({ id }) => id === entryId, ANSWER_TIMEOUT_MS);
      }
    },

    /** Throws unless every queued write to `recordId` arrives. */
    waitForDelivery: async recordId => {
      const targetsRecord = entry => entry.recordId === recordId;
      await waitWhileSending(targetsRecord, DELIVERY_TIMEOUT_MS);
      const unsentEntry = listEntries().find(
        entry => targetsRecord(entry) && entry.state !== 'sent',
      );
      if (unsentEntry) {
        throw restoreApiError(
          mapErrorsByEntryId(listEntries()).get(unsentEntry.id),
        );
      }
    },
  };
};
