// The outbox's entries, in a store that is backed by one stored value per entry.
import keyBy from 'lodash-es/keyBy.js';
import sortBy from 'lodash-es/sortBy.js';
import { createStore } from 'zustand/vanilla';
import { createSerialRunner } from '../../utils/createSerialRunner';

const ENTRY_PREFIX = 'outbox/';

export const loadOutboxEntries = async accountStorage => {
  const storedEntries = Object.values(
    await accountStorage.readValues(ENTRY_PREFIX),
  );
  // A retry time means nothing after a restart, when the device clock may have been changed.
  const store = createStore(() => ({
    entries: sortBy(storedEntries, 'sequence').map(entry => ({
      ...entry,
      retryAtMs: 0,
    })),
  }));
  const listEntries = () => store.getState().entries;
  const persistEntries = entries =>
    accountStorage.writeValues(
      keyBy(entries, entry => ENTRY_PREFIX + entry.id),
    );

  // Entries that are appended together, such as 100 photos, share one storage write and one render.
  const unstoredEntries = [];
  const appender = createSerialRunner(async () => {
    const firstSequence = Math.max(
      Date.now(),
      (listEntries().at(-1)?.sequence ?? 0) + 1,
    );
    const entries = unstoredEntries
      .splice(0)
      .map((entry, index) => ({ ...entry, sequence: firstSequence + index }));
    await persistEntries(entries);
    store.setState({ entries: [...listEntries(), ...entries] });
  });

  return {
    store,
    listEntries,

    /** Entries appear in call order, each only after it is stored. Rejects when storing fails. */
    appendEntry: entry => {
      unstoredEntries.push(entry);
      return appender.run();
    },

    updateEntry: async entry => {
      if (listEntries().some(({ id }) => id === entry.id)) {
        // If storing fails, the older stored state replays after a restart, which is idempotent.
        const persisted = persistEntries([entry]).catch(() => {});
        store.setState({
          entries: listEntries().map(other =>
            other.id === entry.id ? entry : other,
          ),
        });
        await persisted;
      }
    },

    removeEntries: async removedEntries => {
      const removedIds = removedEntries.map(entry => entry.id);
      if (removedIds.length > 0) {
        store.setState({
          entries: listEntries().filter(
            entry => !removedIds.includes(entry.id),
          ),
        });
        await Promise.all(
          removedIds.map(id => accountStorage.removeValue(ENTRY_PREFIX + id)),
        );
      }
    },
  };
};
