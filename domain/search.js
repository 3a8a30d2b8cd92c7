// One text normalization for the server's search index and the device's offline search.
import deburr from 'lodash-es/deburr.js';

const PHONE_QUERY_PATTERN = /^[\d\s().+-]*\d[\s().+-]*$/;

export const normalizeSearchText = text =>
  deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['’.]/g, '')
    .replace(/[\s,()#/_%\\-]+/g, ' ')
    .trim();

/** Builds a contact's searchable text. Every word is preceded by a space. */
export const buildSearchText = ({ name, address, email, phone }) => {
  const phoneDigits = phone?.replace(/^\+1?/, '');
  return ` ${normalizeSearchText([name, address, email, phoneDigits].filter(Boolean).join(' '))}`;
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

const searchTextCache = new WeakMap();

export const matchesSearchTerms = (contact, terms) => {
  if (terms.length > 0 && !searchTextCache.has(contact)) {
    searchTextCache.set(contact, buildSearchText(contact));
  }
  return terms.every(term => searchTextCache.get(contact).includes(term));
};
