// Finds input that yup cannot validate safely. It checks every item of a list that is too long, and
// it throws a TypeError on a key that Object.prototype has, such as `constructor`.
import isPlainObject from 'lodash-es/isPlainObject.js';

const MAX_DEPTH = 16;
const MAX_ENTRY_COUNT = 1000;
// A signature stroke is a long list of numbers.
const MAX_NUMBER_COUNT = 20000;

/** Returns a user-facing message, or null. */
export const findStructureProblem = (key, value, depth = 1) => {
  if (key in Object.prototype) {
    return `A field can’t be named ${key}.`;
  }
  if (!Array.isArray(value) && !isPlainObject(value)) {
    return null;
  }
  if (depth > MAX_DEPTH) {
    return `A value can be nested up to ${MAX_DEPTH} levels deep.`;
  }
  if (
    Array.isArray(value) &&
    value.length <= MAX_NUMBER_COUNT &&
    value.every(Number.isFinite)
  ) {
    return null;
  }
  const childKeys = Object.keys(value);
  if (childKeys.length > MAX_ENTRY_COUNT) {
    return 'That list is too long.';
  }
  for (const childKey of childKeys) {
    const problem = findStructureProblem(childKey, value[childKey], depth + 1);
    if (problem) {
      return problem;
    }
  }
  return null;
};
