// Ordering and retry rules for outbox entries. An entry's `state` is 'pending', 'failed', or
// 'sent' (acknowledged, and kept until the change feed has delivered its result).
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAYS_MS = [2000, 8000];
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);

const dependsOnAny = (entry, recordIds) =>
  [entry.recordId, ...entry.dependencyIds].some(id => recordIds.has(id));

/**
 * Returns the pending entries that no earlier unsent entry blocks, oldest first. Entries that share
 * an `orderKey` keep their order, except that a failure does not hold up the rest.
 */
export const listUnblockedEntries = entries => {
  const failedRecordIds = new Set();
  const pendingRecordIds = new Set();
  const pendingOrderKeys = new Set();
  const unblockedEntries = [];
  for (const entry of entries.filter(({ state }) => state !== 'sent')) {
    if (entry.state === 'failed' || dependsOnAny(entry, failedRecordIds)) {
      failedRecordIds.add(entry.recordId);
      continue;
    }
    const isOutOfOrder = entry.orderKey && pendingOrderKeys.has(entry.orderKey);
    if (!isOutOfOrder && !dependsOnAny(entry, pendingRecordIds)) {
      unblockedEntries.push(entry);
    }
    pendingRecordIds.add(entry.recordId);
    pendingOrderKeys.add(entry.orderKey);
  }
  return unblockedEntries;
};

/** Returns `discardedEntry` and the later entries that need a record which would never be created. */
export const listEntriesToDiscard = (entries, discardedEntry) => {
  const uncreatedRecordIds = new Set();
  const discardedEntries = [];
  for (const entry of entries) {
    if (
      entry.id === discardedEntry.id ||
      dependsOnAny(entry, uncreatedRecordIds)
    ) {
      discardedEntries.push(entry);
      if (entry.isCreate) {
        uncreatedRecordIds.add(entry.recordId);
      }
    }
  }
  return discardedEntries;
};

/** Later writes to a record count on the version that `editEntry` produces. Returns them shifted by `offset`. */
export const shiftLaterVersions = (entries, editEntry, offset) =>
  entries
    .filter(
      entry =>
        entry.recordId === editEntry.recordId &&
        entry.sequence > editEntry.sequence &&
        entry.payload.version > editEntry.payload.version,
    )
    .map(entry => ({
      ...entry,
      payload: { ...entry.payload, version: entry.payload.version + offset },
    }));

/** Returns the entry after a failure with the server in reach. */
export const recordFailedAttempt = (entry, error, nowMs) => {
  const attemptCount = entry.attemptCount + 1;
  if (isRefusal(error) || attemptCount >= MAX_ATTEMPT_COUNT) {
    // A silent write holds no user input, so it is abandoned instead of blocking its record.
    if (entry.isSilent) {
      return { ...entry, state: 'sent' };
    }
    const { status, code, message, body } = error;
    return {
      ...entry,
      attemptCount,
      state: 'failed',
      error: { status, code, message, body },
    };
  }
  return {
    ...entry,
    attemptCount,
    retryAtMs: nowMs + RETRY_DELAYS_MS[attemptCount - 1],
  };
};
