import upperFirst from 'lodash-es/upperFirst.js';
import words from 'lodash-es/words.js';

// A title, an initial, an article, or the surname of "Brandt, Theo".
const NOT_A_FIRST_NAME_PATTERN = /^(mr|mrs|ms|miss|dr|the|.)$|[.,]$/i;

/** Returns the name to greet someone by: the whole name when it does not start with a first name. */
export const getFirstName = name => {
  const [firstWord] = name.split(/\s+/);
  return NOT_A_FIRST_NAME_PATTERN.test(firstWord)
    ? name
    : upperFirst(firstWord);
};

const TITLE_OR_SUFFIX_PATTERN = /^(mr|mrs|ms|dr|jr|sr|ii|iii|iv|inc|llc)\.?$/i;

/** `Dr. Theo Brandt III` → `TB` */
export const getInitials = name => {
  const allWords = words(name, /[^\s,&+/()"“”]+/g);
  const nameWords = allWords.filter(
    word => !TITLE_OR_SUFFIX_PATTERN.test(word),
  );
  const [firstWord = '', ...otherWords] =
    nameWords.length > 0 ? nameWords : allWords;
  return [firstWord, ...otherWords.slice(-1)]
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
};
