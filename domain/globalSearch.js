// Search over every kind of record. Terms become SQL LIKE patterns, which the device also evaluates.
import escapeRegExp from 'lodash-es/escapeRegExp.js';
import range from 'lodash-es/range.js';
import { parseSearchTerms } from './search.js';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_RESULTS_PER_COLLECTION = 10;
const MAX_TERM_COUNT = 8;
// A changed digit is another number, and a short word with a changed letter is another word.
const TYPO_CANDIDATE_PATTERN = /^[a-z]{4,20}$/;

/** Word prefixes that are one insertion, deletion, substitution or transposition from `term`. `_` matches any character. */
const listTypoPatterns = term =>
  range(term.length).flatMap(index => {
    const prefix = ` ${term.slice(0, index)}`;
    const rest = term.slice(index + 1);
    return [
      `${prefix}_${term[index]}${rest}`,
      `${prefix}${rest}`,
      `${prefix}_${rest}`,
      `${prefix}${rest.slice(0, 1)}${term[index]}${rest.slice(1)}`,
    ];
  });

/** Returns the alternatives for each term of `query`. A match contains one alternative of every term. */
export const buildSearchPatterns = (query, { allowsTypos }) =>
  parseSearchTerms(query)
    .slice(0, MAX_TERM_COUNT)
    .map(term =>
      allowsTypos && TYPO_CANDIDATE_PATTERN.test(term)
        ? [term, ...listTypoPatterns(term)]
        : [term],
    );

export const createPatternMatcher = patternsByTerm => {
  const expressions = patternsByTerm.map(
    patterns =>
      new RegExp(patterns.map(escapeRegExp).join('|').replace(/_/g, '.')),
  );
  return searchText =>
    expressions.length > 0 &&
    expressions.every(expression => expression.test(searchText));
};

export const hasSearchResults = recordsByCollection =>
  Object.values(recordsByCollection).some(records => records.length > 0);
