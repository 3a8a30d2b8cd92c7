// JSON storage for one user on top of async-storage. Values are split into chunks, because
// Android cannot read a row over about 2 MB.
import range from 'lodash-es/range.js';

const CHUNK_LENGTH = 250000;
const ACCOUNT_PREFIX = 'account/';
const STORAGE_FORMAT_VERSION = 1;

export class StorageError extends Error {
  constructor(cause) {
    super(
      'This wasn’t saved: the device’s storage is full. Free some space and try again.',
      { cause },
    );
    this.name = 'StorageError';
  }
}

// Escaped, so that a chunk boundary cannot split a surrogate pair.
const serializeValue = value =>
  JSON.stringify(value).replace(
    /[\ud800-\udfff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16)}`,
  );

export const createAccountStorage = (storage, userId) => {
  const userPrefix = `${ACCOUNT_PREFIX}${userId}/`;
  const keyPrefix = `${userPrefix}v${STORAGE_FORMAT_VERSION}/`;
  // `<name>#count` holds the number of chunks, and `<name>#<index>` each chunk.
  const getKey = (name, suffix) => `${keyPrefix}${name}#${suffix}`;

  const getName = key => key.slice(keyPrefix.length, key.lastIndexOf('#'));
  const chunkCountsByName = new Map();

  const listKeys = async prefix =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    /** Writes all of `valuesByName` in one storage transaction. */
    writeValues: valuesByName => {
      const entries = {};
      for (const [name, value] of Object.entries(valuesByName)) {
        const text = serializeValue(value);
        const chunkCount = Math.ceil(text.length / CHUNK_LENGTH);
        entries[getKey(name, 'count')] = String(chunkCount);
        // A value that shrank has its surplus chunks overwritten with empty text.
        const maxChunkCount = Math.max(
          chunkCount,
          chunkCountsByName.get(name) ?? 0,
        );
        chunkCountsByName.set(name, maxChunkCount);
        for (const index of range(maxChunkCount)) {
          entries[getKey(name, index)] = text.slice(
            index * CHUNK_LENGTH,
            (index + 1) * CHUNK_LENGTH,
          );
        }
      }
      return storage.setMany(entries).catch(cause => {
        throw new StorageError(cause);
      });
    },

    /** Resolves to `{ [name]: value }` for every name that starts with `namePrefix`. */
    readValues: async namePrefix => {
      const keys = new Set(await listKeys(keyPrefix + namePrefix));
      const names = [...keys]
        .filter(key => key.endsWith('#count'))
        .map(getName);
      // Most values never had a second chunk, and skipping their counts halves the reads at start.
      names
        .filter(name => !keys.has(getKey(name, 1)))
        .forEach(name => keys.delete(getKey(name, 'count')));
      const entries = await storage.getMany([...keys]);
      return Object.fromEntries(
        names.map(name => {
          const chunks = range(Number(entries[getKey(name, 'count')] ?? 1)).map(
            index => entries[getKey(name, index)],
          );
          chunkCountsByName.set(name, chunks.length);
          return [name, JSON.parse(chunks.join(''))];
        }),
      );
    },

    removeValues: async names => {
      const nameSet = new Set(names);
      const keys = await listKeys(keyPrefix);
      await storage.removeMany(keys.filter(key => nameSet.has(getName(key))));
    },
    removeValuesByPrefix: async namePrefix =>
      storage.removeMany(await listKeys(keyPrefix + namePrefix)),
    clear: async () => storage.removeMany(await listKeys(userPrefix)),
  };
};
