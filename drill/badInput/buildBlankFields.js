/** Names optional fields, so that bad values are sent in them too. */
export const buildBlankFields = (...fieldNames) =>
  Object.fromEntries(fieldNames.map(fieldName => [fieldName, null]));
