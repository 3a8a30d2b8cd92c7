import upperFirst from 'lodash-es/upperFirst.js';

// A title, an initial, an article, or the surname of "Brandt, Theo".
const NOT_A_FIRST_NAME_PATTERN = /^(mr|mrs|ms|miss|dr|the|.)$|[.,]$/i;

/** Returns the name to greet someone by: the whole name when it does not start with a first name. */
export const getFirstName = name => {
  const [firstWord] = name.split(/\s+/);
  return NOT_A_FIRST_NAME_PATTERN.test(firstWord)
    ? name
    : upperFirst(firstWord);
};
