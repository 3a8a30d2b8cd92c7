import { ParseFailure } from './fields.js';

/** Returns the normalized value of `input` under a field schema, or null when it is not valid. */
export const parseOrNull = (fieldSchema, input) => {
  const value = fieldSchema.cast(input);
  return value instanceof ParseFailure ? null : value;
};
