// The quick version of the bad input of `npm run drill`.
import { describe } from 'node:test';
import { defineBadInputTests } from '../../drill/badInput/badInputSuite.js';

describe('bad input', () =>
  defineBadInputTests({ seed: 1, sampleFraction: 0.01 }));
