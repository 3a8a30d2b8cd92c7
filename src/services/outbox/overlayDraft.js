// The `draft` that a write type's applyLocally receives. It leaves `records` unchanged, and logs
// in `effect` what the entry read and wrote. A removed record is written as undefined.

export const createOverlayDraft = (records, entry) => {
  const effect = { reads: [], writes: {}, hasListedRecords: false };

  const get = (name, id) => {
    if (id in (effect.writes[name] ?? {})) {
      return effect.writes[name][id];
    }
    const record = records[name]?.[id];
    effect.reads.push({ name, id, record });
    return record;
  };

  const writeRecord = (name, id, record) => {
    effect.writes[name] ??= {};
    effect.writes[name][id] = record;
  };

  const putRecord = (name, record) => {
    const earlierState = get(name, record.id)?.syncState;
    const syncState =
      earlierState === 'failed' || entry.state === 'sent' || entry.isSilent
        ? earlierState
        : entry.state;
    writeRecord(name, record.id, { ...record, syncState });
  };

  const draft = {
    get,
    list: name => {
      effect.hasListedRecords = true;
      return Object.values({ ...records[name], ...effect.writes[name] }).filter(
        Boolean,
      );
    },
    /** Keeps the server's record when it has already arrived. */
    insert: (name, record) => putRecord(name, get(name, record.id) ?? record),
    /** `changes` is an object, or a function of the record. A missing record is skipped. */
    update: (name, id, changes) => {
      const record = get(name, id);
      if (record) {
        putRecord(name, {
          ...record,
          ...(typeof changes === 'function' ? changes(record) : changes),
        });
      }
    },
    remove: (name, id) => writeRecord(name, id, undefined),
  };
  return { draft, effect };
};

/** Returns a draft that sets only the `syncState` of existing records. */
export const toMarkingDraft = draft => ({
  ...draft,
  insert: () => {},
  update: (name, id) => draft.update(name, id, {}),
  remove: (name, id) => draft.update(name, id, {}),
});
