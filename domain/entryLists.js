// Edits to a list of `{ id }` entries that a record holds. Repeating an edit changes nothing.
export const findEntry = (entries, id) =>
  entries.find(entry => entry.id === id);

export const upsertEntry = (entries, savedEntry) =>
  findEntry(entries, savedEntry.id)
    ? entries.map(entry => (entry.id === savedEntry.id ? savedEntry : entry))
    : [...entries, savedEntry];

export const removeEntry = (entries, id) =>
  entries.filter(entry => entry.id !== id);
