// Lays outbox entries over the server's records. A record that an unsent entry touches
// gets `syncState`: 'pending' or 'failed'.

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
      writeTypes[entry.type].applyLocally(createDraft(entry), entry.payload, {
        userId,
        at: entry.createdAt,
      });
    } catch (error) {
      // Entries are applied at every start, so one that throws must not stop the app. It is still sent.
      console.error(`applyLocally failed for write type ${entry.type}`, error);
    }
  }
  return records;
};
