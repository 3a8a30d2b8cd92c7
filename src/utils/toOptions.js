// Converts a `{ value: label }` map into the options of a picker.
export const toOptions = labelsByValue =>
  Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
