import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  buildSearchPatterns,
  createPatternMatcher,
} from '../../domain/globalSearch.js';
import {
  buildSearchText,
  matchesSearchTerms,
  parseSearchTerms,
} from '../../domain/search.js';

const CONTACT = {
  name: 'Thảo O’Dell-Nguyễn',
  phone: '+17135550116',
  address: '310 St. Mary’s Ln, #4',
};

for (const query of [
  'thao',
  "o'dell",
  'odell nguyen',
  '713-555',
  '1 (713) 555-0116',
  '17135550116',
  '310 st marys',
  'ng',
]) {
  test(`"${query}" matches the contact`, () => {
    assert.equal(matchesSearchTerms(CONTACT, parseSearchTerms(query)), true);
  });
}

test('a term under three characters matches only the start of a word', () => {
  assert.equal(matchesSearchTerms(CONTACT, parseSearchTerms('ao')), false);
});

test('a name with one typo still matches', () => {
  const typoFunctions = [
    (name, index) => `${name.slice(0, index)}x${name.slice(index)}`,
    (name, index) => `${name.slice(0, index)}x${name.slice(index + 1)}`,
    (name, index) => name.slice(0, index) + name.slice(index + 1),
    (name, index) =>
      name.slice(0, index) +
      name.slice(index + 1, index + 2) +
      name[index] +
      name.slice(index + 2),
  ];
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{5,12}$/),
      fc.nat(),
      fc.constantFrom(...typoFunctions),
      (name, position, addTypo) => {
        const patterns = buildSearchPatterns(
          addTypo(name, position % name.length),
          { allowsTypos: true },
        );
        assert.equal(
          createPatternMatcher(patterns)(buildSearchText({ name })),
          true,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a typo matches exactly the words that begin within one edit of it', () => {
  const alphabet = [...'abc'];
  const listEdits = term =>
    [...term].flatMap((letter, index) => {
      const prefix = term.slice(0, index);
      const rest = term.slice(index + 1);
      return [
        prefix + rest,
        prefix + rest.slice(0, 1) + letter + rest.slice(1),
        ...alphabet.map(other => prefix + other + rest),
        ...alphabet.map(other => prefix + other + letter + rest),
      ];
    });
  const words = fc.stringMatching(/^[abc]{4,7}$/);
  fc.assert(
    fc.property(words, words, (term, name) => {
      const patterns = buildSearchPatterns(term, { allowsTypos: true });
      assert.equal(
        createPatternMatcher(patterns)(buildSearchText({ name })),
        name.includes(term) ||
          listEdits(term).some(edit => name.startsWith(edit)),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
