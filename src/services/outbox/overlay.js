// Lays outbox entries over the server's records. A record that an unsent entry touches
// gets `syncState`: 'pending' or 'failed'.
import { isEntryRefused } from './outboxRules';

// A refused new record or edit is the user's work, and stays in view. A refused command, such as
// a payment or a status change, did not happen, so it must not count in any figure.
const shouldTakeEffect = (entry, writeType) =>
  !isEntryRefused(entry) ||
  entry.isCreate ||
  'changes' in entry.payload ||
  writeType.isShownWhenRefused;

/** Returns a draft that sets only the `syncState` of existing records. */
const toMarkingDraft = draft => ({
  ...draft,
  insert: () => {},
  update: (name, id) => draft.update(name, id, {}),
  remove: (name, id) => draft.update(name, id, {}),
});

export const applyOutboxEntries = (
  serverRecords,
  entries,
  { writeTypes, userId },
) => {
  if (entries.length === 0) {
    return serverRecords;
  }
  const records = { ...serverRecords };

  const getWritableCollection = name => {
    if (records[name] === serverRecords[name]) {
      records[name] = { ...serverRecords[name] };
    }
    return records[name];
  };

  const createDraft = entry => {
    const get = (name, id) => records[name]?.[id];
    const put = (name, record) => {
      const earlierState = get(name, record.id)?.syncState;
      const syncState =
        earlierState === 'failed' || entry.state === 'sent' || entry.isSilent
          ? earlierState
          : entry.state;
      getWritableCollection(name)[record.id] = { ...record, syncState };
    };
    return {
      get,
      list: name => Object.values(records[name] ?? {}),
      /** Keeps the server's record when it has already arrived. */
      insert: (name, record) => put(name, get(name, record.id) ?? record),
      /** `changes` is an object, or a function of the record. A missing record is skipped. */
      update: (name, id, changes) => {
        const record = get(name, id);
        if (record) {
          put(name, {
            ...record,
            ...(typeof changes === 'function' ? changes(record) : changes),
          });
        }
      },
      remove: (name, id) => delete getWritableCollection(name)[id],
    };
  };

  for (const entry of entries) {
    try {
      const writeType = writeTypes[entry.type];
      const draft = createDraft(entry);
      writeType.applyLocally(
        shouldTakeEffect(entry, writeType) ? draft : toMarkingDraft(draft),
        entry.payload,
        { userId, at: entry.createdAt },
      );
    } catch (error) {
      // Entries are applied at every start, so one that throws must not stop the app. It is still sent.
      console.error(`applyLocally failed for write type ${entry.type}`, error);
    }
  }
  return records;
};
