// Ordering and retry rules for outbox entries. An entry's `state` is 'pending', 'failed', or
// 'sent' (acknowledged, and kept until the change feed has delivered its result).
const MAX_ATTEMPT_COUNT = 3;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);

export const isAccessError = ({ status }) => status === 403 || status === 404;

export const isEntryRefused = entry =>
  entry.state === 'failed' && isRefusal(entry.error);

const listRequiredIds = entry => [entry.recordId, ...entry.dependencyIds];
const listWrittenIds = entry => [entry.recordId, ...entry.impliedIds];
const dependsOnAny = (entry, recordIds) =>
  listRequiredIds(entry).some(id => recordIds.has(id));

// A forwardable write has its own way past a loss of access.
const isHeldUpBy = (entry, error) =>
  Boolean(error) && !(entry.isForwardable && isAccessError(error));

/** Maps the id of each entry that failed, or that depends on a failed entry, to that failure's error. */
export const mapErrorsByEntryId = entries => {
  const errorsByRecordId = new Map();
  const errorsByEntryId = new Map();
  for (const entry of entries.filter(({ state }) => state !== 'sent')) {
    const requiredIds = entry.isSelfContained ? [] : listRequiredIds(entry);
    const error =
      entry.error ??
      requiredIds
        .map(id => errorsByRecordId.get(id))
        .find(earlierError => isHeldUpBy(entry, earlierError));
    if (error) {
      errorsByEntryId.set(entry.id, error);
      listWrittenIds(entry).forEach(id => errorsByRecordId.set(id, error));
    }
  }
  return errorsByEntryId;
};

/** A signature carries the document that was signed, so it stands for the earlier writes of that document. */
export const isSupersededBy = (entry, laterEntry) =>
  laterEntry.isSelfContained &&
  laterEntry.recordId === entry.recordId &&
  laterEntry.sequence > entry.sequence;

/** Returns the entries that a loss of access holds up, and that `sentEntry` has made unnecessary. */
export const listSupersededEntries = (entries, sentEntry) => {
  const errorsByEntryId = mapErrorsByEntryId(entries);
  return entries.filter(
    entry =>
      isSupersededBy(entry, sentEntry) &&
      errorsByEntryId.has(entry.id) &&
      isAccessError(errorsByEntryId.get(entry.id)),
  );
};

/** Returns the entries that will be sent without the user's intervention, oldest first. */
export const listSendableEntries = entries => {
  const errorsByEntryId = mapErrorsByEntryId(entries);
  return entries.filter(
    entry => entry.state === 'pending' && !errorsByEntryId.has(entry.id),
  );
};

/** Returns the entries that may overtake every entry before them. */
const listUnblockedEntries = sendableEntries => {
  const writtenIds = new Set();
  const readIds = new Set();
  const orderKeys = new Set();
  const unblockedEntries = [];
  for (const [index, entry] of sendableEntries.entries()) {
    const isBlocked =
      dependsOnAny(entry, writtenIds) ||
      readIds.has(entry.recordId) ||
      (entry.orderKey !== null && orderKeys.has(entry.orderKey)) ||
      (entry.isHandOver && index > 0);
    if (!isBlocked) {
      unblockedEntries.push(entry);
    }
    listWrittenIds(entry).forEach(id => writtenIds.add(id));
    orderKeys.add(entry.orderKey);
    // An upload needs only that its lead exists, so later writes to the lead need not wait for it.
    if (!entry.isBulk) {
      entry.dependencyIds.forEach(id => readIds.add(id));
    }
  }
  return unblockedEntries;
};

/** Returns a lane's next entry: the oldest, except that an upload which a message or a document awaits goes first. */
export const findNextEntry = (entries, { isBulk }) => {
  const sendableEntries = listSendableEntries(entries);
  const candidates = listUnblockedEntries(sendableEntries).filter(
    entry => entry.isBulk === isBulk,
  );
  const awaitedIds = new Set(
    sendableEntries.flatMap(entry => (entry.isBulk ? [] : entry.dependencyIds)),
  );
  return (
    candidates.find(entry => isBulk && awaitedIds.has(entry.recordId)) ??
    candidates[0]
  );
};

/** Returns `discardedEntry` and the later entries that need a record which would never be created. */
export const listEntriesToDiscard = (entries, discardedEntry) => {
  const uncreatedRecordIds = new Set();
  const discardedEntries = [];
  for (const entry of entries) {
    const isChosen = entry.id === discardedEntry.id;
    if (entry.isSelfContained && !isChosen) {
      uncreatedRecordIds.delete(entry.recordId);
    } else if (isChosen || dependsOnAny(entry, uncreatedRecordIds)) {
      discardedEntries.push(entry);
      const createdIds = entry.isCreate
        ? listWrittenIds(entry)
        : entry.impliedIds;
      createdIds.forEach(id => uncreatedRecordIds.add(id));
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

/** Returns the entry's changes after a failure with the server in reach. */
export const recordFailedAttempt = (entry, error) => {
  const attemptCount = entry.attemptCount + 1;
  if (!isRefusal(error) && attemptCount < MAX_ATTEMPT_COUNT) {
    return { state: 'pending', attemptCount };
  }
  // A silent write holds no user input, so it is abandoned instead of blocking its record.
  if (entry.isSilent) {
    return { state: 'sent' };
  }
  const { status, code, message, body } = error;
  return {
    state: 'failed',
    attemptCount,
    error: { status, code, message, body },
  };
};
