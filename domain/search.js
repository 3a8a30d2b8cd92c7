// One text normalization for the server's search index and the device's offline search.
import deburr from 'lodash-es/deburr.js';
import memoize from 'lodash-es/memoize.js';
import { truncateText } from './truncateText.js';

const PHONE_QUERY_PATTERN = /^[\d\s().+-]*\d[\s().+-]*$/;
// At 3 bytes each, this fits a PostgreSQL index row. Only decomposed text, such as Hangul, can be longer.
const MAX_SEARCH_TEXT_LENGTH = 849;

export const normalizeSearchText = text =>
  deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['’.]/g, '')
    .replace(/[\s,()#/_%\\-]+/g, ' ')
    .trim();

/** Builds a contact's searchable text. Every word is preceded by a space. */
export const buildSearchText = ({ name, address, email, phone }) => {
  const phoneDigits = phone?.replace(/^\+1?/, '');
  const text = [name, address, email, phoneDigits].filter(Boolean).join(' ');
  return ` ${truncateText(normalizeSearchText(text), MAX_SEARCH_TEXT_LENGTH)}`;
};

/** Returns the substrings that a search text must all contain. Terms under 3 characters match word prefixes. */
export const parseSearchTerms = query => {
  const terms = PHONE_QUERY_PATTERN.test(query)
    ? [
        query
          .replace(/^\s*(\+1|1(?=[\s(.-]+\d))/, '')
          .replace(/\D/g, '')
          .replace(/^1(?=\d{10}$)/, ''),
      ]
    : normalizeSearchText(query).split(' ');
  return terms
    .filter(Boolean)
    .map(term => (term.length < 3 ? ` ${term}` : term));
};

/** buildSearchText, cached for as long as the `contact` object lives. */
export const getSearchText = memoize(buildSearchText);
getSearchText.cache = new WeakMap();

export const matchesSearchTerms = (contact, terms) =>
  terms.every(term => getSearchText(contact).includes(term));
