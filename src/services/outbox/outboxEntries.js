// The outbox's entries, in a store that is backed by one stored value per entry. Browser tabs share
// that storage, so each tells the others what it changed.
import differenceBy from 'lodash-es/differenceBy.js';
import keyBy from 'lodash-es/keyBy.js';
import sortBy from 'lodash-es/sortBy.js';
import unionBy from 'lodash-es/unionBy.js';
import { createStore } from 'zustand/vanilla';
import { createSerialRunner } from '../../utils/createSerialRunner';

const ENTRY_PREFIX = 'outbox/';

const getStorageName = entry => ENTRY_PREFIX + entry.id;

/** `tabChannel` is a BroadcastChannel, or undefined on a phone. */
export const loadOutboxEntries = async (accountStorage, tabChannel) => {
  const storedEntries = await accountStorage.readValues(ENTRY_PREFIX);
  const store = createStore(() => ({
    entries: sortBy(storedEntries, 'sequence'),
  }));
  const listEntries = () => store.getState().entries;
  const findUnsentEntry = entryId =>
    listEntries().find(({ id, state }) => id === entryId && state !== 'sent');
  const persistEntries = entries =>
    accountStorage.writeValues(keyBy(entries, getStorageName));

  const showEntries = entries =>
    store.setState({
      entries: sortBy(unionBy(entries, listEntries(), 'id'), 'sequence'),
    });
  const hideEntries = entries => {
    if (entries.length > 0) {
      store.setState({ entries: differenceBy(listEntries(), entries, 'id') });
    }
  };

  let openChannel = tabChannel;
  openChannel?.addEventListener('message', ({ data }) => {
    if (data.appended) {
      showEntries(data.appended);
    } else if (data.removed) {
      // A sent entry stays until this tab's own feed has delivered its result.
      hideEntries(data.removed.filter(({ id }) => findUnsentEntry(id)));
    } else if (findUnsentEntry(data.updated.id)) {
      showEntries([data.updated]);
    }
  });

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
    showEntries(entries);
    openChannel?.postMessage({ appended: entries });
  });

  return {
    store,
    listEntries,
    findUnsentEntry,
    /** Takes entries out of the store, and leaves them in storage. */
    hideEntries,

    /** Entries appear in call order, each only after it is stored. Rejects when storing fails. */
    appendEntry: entry => {
      unstoredEntries.push(entry);
      return appender.run();
    },

    updateEntry: async entry => {
      if (findUnsentEntry(entry.id)) {
        // If storing fails, the older stored state replays after a restart, which is idempotent.
        const persisted = persistEntries([entry]).catch(() => {});
        showEntries([entry]);
        openChannel?.postMessage({ updated: entry });
        await persisted;
      }
    },

    removeEntries: async entries => {
      if (entries.length > 0) {
        hideEntries(entries);
        openChannel?.postMessage({ removed: entries });
        await accountStorage.removeValues(entries.map(getStorageName));
      }
    },

    closeChannel: () => {
      openChannel?.close();
      openChannel = undefined;
    },
  };
};
