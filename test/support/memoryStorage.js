// async-storage's interface in memory. Writes fail while `isFull` is true.
export const createMemoryStorage = (values = new Map()) => {
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    setMany: async entries => {
      if (storage.isFull) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage;
};
