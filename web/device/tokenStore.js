// Keeps the session token in IndexedDB.
import { del, get, set } from 'idb-keyval';

const TOKEN_KEY = 'sessionToken';

export const tokenStore = {
  readToken: async () => (await get(TOKEN_KEY)) ?? null,
  saveToken: token => {
    // A browser that is short of space evicts IndexedDB, outbox included, unless it is persistent.
    navigator.storage.persist();
    return set(TOKEN_KEY, token);
  },
  clearToken: () => del(TOKEN_KEY),
};
