// Lays outbox entries over the server's records. A record that an unsent entry touches
// gets `syncState`: 'pending' or 'failed'.
import { createOverlayDraft, toMarkingDraft } from './overlayDraft';
import { isEntryRefused } from './outboxRules';

// Without this, each acknowledged write would recompute every quote that is still queued.
const effectsByEntry = new WeakMap();

// A refused new record or edit is the user's work, and stays in view. A refused command, such as
// a payment or a status change, did not happen, so it must not count in any figure.
const shouldTakeEffect = (entry, writeType) =>
  !isEntryRefused(entry) ||
  entry.isCreate ||
  'changes' in entry.payload ||
  writeType.isShownWhenRefused;

const computeEffect = (records, entry, { writeTypes, userId }) => {
  const { draft, effect } = createOverlayDraft(records, entry);
  try {
    const writeType = writeTypes[entry.type];
    writeType.applyLocally(
      shouldTakeEffect(entry, writeType) ? draft : toMarkingDraft(draft),
      entry.payload,
      { userId, at: entry.createdAt },
    );
  } catch (error) {
    // Entries are applied at every start, so one that throws must not stop the app. It is still sent.
    console.error(`applyLocally failed for write type ${entry.type}`, error);
  }
  return effect;
};

const isEffectCurrent = (effect, records) =>
  effect?.hasListedRecords === false &&
  effect.reads.every(({ name, id, record }) => records[name]?.[id] === record);

export const applyOutboxEntries = (serverRecords, entries, options) => {
  if (entries.length === 0) {
    return serverRecords;
  }
  const records = { ...serverRecords };
  for (const entry of entries) {
    if (!isEffectCurrent(effectsByEntry.get(entry), records)) {
      effectsByEntry.set(entry, computeEffect(records, entry, options));
    }
    for (const [name, writtenById] of Object.entries(
      effectsByEntry.get(entry).writes,
    )) {
      if (records[name] === serverRecords[name]) {
        records[name] = { ...serverRecords[name] };
      }
      for (const [id, record] of Object.entries(writtenById)) {
        if (record) {
          records[name][id] = record;
        } else {
          delete records[name][id];
        }
      }
    }
  }
  return records;
};
