// Search over every kind of record. Terms become patterns that both PostgreSQL and the device evaluate.
import chunk from 'lodash-es/chunk.js';
import escapeRegExp from 'lodash-es/escapeRegExp.js';
import range from 'lodash-es/range.js';
import { parseSearchTerms } from './search.js';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_RESULTS_PER_COLLECTION = 10;
const MAX_TERM_COUNT = 8;
const MIN_CLAIM_TERM_LENGTH = 4;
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
// PostgreSQL looks up only a few trigrams of each expression, so a few small ones find fewer false candidates.
// Several terms get one each, because it scans the index once for every combination.
const SINGLE_TERM_PATTERN_COUNT = 3;

/** Regular expressions that together match `term`, and word prefixes one insertion, deletion, substitution or transposition from it. */
const buildTypoPatterns = (term, maxPatternCount) => {
  // One alternative covers all four edits at an index, because matching time grows with the expression's size.
  const alternatives = range(term.length - 1).map(index => {
    const [letter, nextLetter] = term.slice(index);
    return `${term.slice(0, index)}(?:(?:.${letter}?)?${nextLetter}|${nextLetter}${letter})${term.slice(index + 2)}`;
  });
  return chunk(
    [...alternatives, term.slice(0, -1)],
    Math.ceil(term.length / maxPatternCount),
  ).map(group => `${term}| (?:${group.join('|')})`);
};

const buildApproximatePatterns = (term, maxPatternCount) => {
  const spellings = STREET_TYPE_SPELLINGS.find(words =>
    words.includes(term.trim()),
  );
  if (spellings) {
    return [`${term}| (?:${spellings.join('|')})(?: |$)`];
  }
  return TYPO_CANDIDATE_PATTERN.test(term)
    ? buildTypoPatterns(term, maxPatternCount)
    : null;
};

/** Returns `{ term, typoPatterns }` for each term of `query`. A text must match one of `typoPatterns`, or contain `term` where they are null. */
export const buildSearchPatterns = (query, { allowsTypos }) => {
  const terms = parseSearchTerms(query).slice(0, MAX_TERM_COUNT);
  const maxPatternCount = terms.length === 1 ? SINGLE_TERM_PATTERN_COUNT : 1;
  return terms.map(term => ({
    term,
    typoPatterns: allowsTypos
      ? buildApproximatePatterns(term, maxPatternCount)
      : null,
  }));
};

export const createPatternMatcher = patterns => {
  const expressions = patterns.map(
    ({ term, typoPatterns }) =>
      new RegExp(typoPatterns?.join('|') ?? escapeRegExp(term)),
  );
  return searchText =>
    expressions.length > 0 &&
    expressions.every(expression => expression.test(searchText));
};

export const normalizeClaimNumber = text =>
  text.replace(/[^A-Za-z0-9]/g, '').toLowerCase();

/** Returns the text that a normalized claim number must contain, or null when `query` is no part of one. */
export const parseClaimNumberTerm = query => {
  const term = normalizeClaimNumber(query).replace(/^claim/, '');
  return term.length >= MIN_CLAIM_TERM_LENGTH && /\d/.test(term) ? term : null;
};

export const hasSearchResults = recordsByCollection =>
  Object.values(recordsByCollection).some(records => records.length > 0);
