import assert from 'node:assert/strict';
import range from 'lodash-es/range.js';
import sortBy from 'lodash-es/sortBy.js';

/** Asserts that the documents' numbers, such as `Q-0001`, run from 1 with no gap or repeat. */
export const assertGaplessNumbers = documents =>
  assert.deepEqual(
    sortBy(documents.map(({ number }) => Number(number.split('-')[1]))),
    range(1, documents.length + 1),
  );
