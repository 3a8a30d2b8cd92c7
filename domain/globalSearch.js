// Search over every kind of record. Terms become patterns that both PostgreSQL and the device evaluate.
import escapeRegExp from 'lodash-es/escapeRegExp.js';
import range from 'lodash-es/range.js';
import { parseSearchTerms } from './search.js';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_RESULTS_PER_COLLECTION = 10;
const MAX_TERM_COUNT = 8;
// A changed digit is another number, and a short word with a changed letter is another word.
const TYPO_CANDIDATE_PATTERN = /^[a-z]{4,20}$/;
const STREET_TYPE_SPELLINGS = [
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['circle', 'cir'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['parkway', 'pkwy'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['street', 'st'],
  ['trail', 'trl'],
];

/** A regular expression for `term`, and for word prefixes one insertion, deletion, substitution or transposition from it. */
const buildTypoPattern = term => {
  // One alternative covers all four edits at an index, because matching time grows with the expression's size.
  const alternatives = range(term.length - 1).map(index => {
    const [letter, nextLetter] = term.slice(index);
    return `${term.slice(0, index)}(?:(?:.${letter}?)?${nextLetter}|${nextLetter}${letter})${term.slice(index + 2)}`;
  });
  return `${term}| (?:${[...alternatives, term.slice(0, -1)].join('|')})`;
};

const buildApproximatePattern = term => {
  const spellings = STREET_TYPE_SPELLINGS.find(words =>
    words.includes(term.trim()),
  );
  if (spellings) {
    return `${term}| (?:${spellings.join('|')})(?: |$)`;
  }
  return TYPO_CANDIDATE_PATTERN.test(term) ? buildTypoPattern(term) : null;
};

/** Returns `{ term, typoPattern }` for each term of `query`. A text must match every `typoPattern`, or contain `term` where that is null. */
export const buildSearchPatterns = (query, { allowsTypos }) =>
  parseSearchTerms(query)
    .slice(0, MAX_TERM_COUNT)
    .map(term => ({
      term,
      typoPattern: allowsTypos ? buildApproximatePattern(term) : null,
    }));

export const createPatternMatcher = patterns => {
  const expressions = patterns.map(
    ({ term, typoPattern }) => new RegExp(typoPattern ?? escapeRegExp(term)),
  );
  return searchText =>
    expressions.length > 0 &&
    expressions.every(expression => expression.test(searchText));
};

export const hasSearchResults = recordsByCollection =>
  Object.values(recordsByCollection).some(records => records.length > 0);
