// The one queue for field work: each write is stored, shown at once, and sent when possible.
import { createId } from '../../utils/createId';
import { loadOutboxEntries } from './outboxEntries';
import {
  isEntryRefused,
  listEntriesToDiscard,
  shiftLaterVersions,
} from './outboxRules';
import { createOutboxSender } from './outboxSender';
import { createOutboxWaits, restoreApiError } from './outboxWaits';

const UNATTEMPTED = { state: 'pending', attemptCount: 0, error: null };

const buildEntry = (type, payload, writeType) => ({
  ...UNATTEMPTED,
  id: createId(),
  type,
  payload,
  createdAt: new Date().toISOString(),
  recordId: payload.id,
  dependencyIds: writeType.listDependencyIds?.(payload).filter(Boolean) ?? [],
  impliedIds: writeType.listImpliedIds?.(payload) ?? [],
  orderKey: writeType.getOrderKey?.(payload) ?? null,
  isHandOver: Boolean(writeType.isHandOver?.(payload)),
  isCreate: Boolean(writeType.isCreate),
  isSilent: Boolean(writeType.isSilent),
  isSelfContained: Boolean(writeType.isSelfContained),
  isBulk: Boolean(writeType.isBulk),
  isForwardable: Boolean(writeType.buildForwardRequest),
});

/** `describeEntry(entry)` returns the entry's line in the list of unsent changes. */
export const createOutbox = async ({
  api,
  device,
  accountStorage,
  tabChannel,
  writeTypes,
  describeEntry,
  onSent,
}) => {
  const outboxEntries = await loadOutboxEntries(accountStorage, tabChannel);
  const { store, listEntries, findUnsentEntry, updateEntry } = outboxEntries;
  const waits = createOutboxWaits(api, outboxEntries);
  const sender = createOutboxSender({
    api,
    device,
    writeTypes,
    listEntries,
    updateEntry,
    onSent,
  });

  const removeEntries = async entries => {
    await outboxEntries.removeEntries(entries);
    await Promise.allSettled(
      entries.map(entry =>
        writeTypes[entry.type].cleanUp?.(entry.payload, { device }),
      ),
    );
  };

  const throwIfRefused = async entryId => {
    await waits.waitForAnswer(entryId);
    const entry = findUnsentEntry(entryId);
    if (entry && isEntryRefused(entry)) {
      // The caller still holds the input, so files in the payload are not cleaned up.
      await outboxEntries.removeEntries([entry]);
      sender.flush();
      throw restoreApiError(entry.error);
    }
  };

  const shiftVersionsAfter = (entry, offset) =>
    Promise.all(
      shiftLaterVersions(listEntries(), entry, offset).map(updateEntry),
    );

  return {
    store,
    flush: sender.flush,
    hideEntries: outboxEntries.hideEntries,
    removeEntries,
    listSentEntries: () =>
      listEntries().filter(entry => entry.state === 'sent'),

    /**
     * Resolves once the write is stored. With `waitForServer`, a refusal that arrives promptly
     * is thrown as an ApiError and the write is withdrawn.
     */
    submit: async (type, payload, { waitForServer = false } = {}) => {
      const entry = buildEntry(type, payload, writeTypes[type]);
      // Described now, because the record may have left the device by the time the write fails.
      await outboxEntries.appendEntry({
        ...entry,
        description: entry.isSilent ? null : describeEntry(entry),
      });
      sender.flush();
      if (waitForServer) {
        await throwIfRefused(entry.id);
      }
    },

    /** Call before an online-only action on a record. Throws unless its queued writes have all arrived. */
    waitUntilSent: recordId => {
      sender.flush();
      return waits.waitForDelivery(recordId);
    },

    /** `payloadChanges` resolves a conflict, for example with a newer `version`. */
    retry: async (entryId, payloadChanges) => {
      const entry = findUnsentEntry(entryId);
      if (entry?.state === 'failed') {
        const payload = { ...entry.payload, ...payloadChanges };
        await Promise.all([
          shiftVersionsAfter(entry, payload.version - entry.payload.version),
          updateEntry({ ...entry, ...UNATTEMPTED, payload }),
        ]);
        sender.flush();
      }
    },

    discard: async entryId => {
      const entry = findUnsentEntry(entryId);
      if (!entry) {
        throw new Error('That change has already been sent.');
      }
      await Promise.all([
        shiftVersionsAfter(entry, -1),
        removeEntries(listEntriesToDiscard(listEntries(), entry)),
      ]);
      sender.flush();
    },

    stop: () => {
      sender.stop();
      outboxEntries.closeChannel();
    },
  };
};
