// Converts a `{ value: label }` map, or a list of users, into the options of a picker.
export const toOptions = labelsByValue =>
  Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

export const toUserOptions = users =>
  users.map(({ id, name }) => ({ value: id, label: name }));
