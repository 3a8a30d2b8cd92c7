import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  describeSignature,
  MAX_SIGNATURE_POINT_COUNT,
  SIGNATURE_CONSENT_TEXT,
  SIGNATURE_PAD,
  signatureSchema,
} from '../../domain/signatures.js';
import { validateInput } from '../../domain/validation.js';
import { renderTemplate } from '../../server/pages/templates.js';

const STROKES = [[40, 200, 120, 80, 220, 190]];

const parseSignature = overrides =>
  validateInput(signatureSchema, {
    signerName: 'José Peña',
    consent: true,
    signedAt: '2027-05-02T04:30:00Z',
    ...overrides,
  });

test('an HTML form gives the same signature as the app', () => {
  assert.deepEqual(
    parseSignature({ strokes: JSON.stringify(STROKES), consent: 'on' }),
    parseSignature({ strokes: STROKES }),
  );
});

test('with a blank pad, the typed name is the signature', () => {
  assert.equal(
    describeSignature(parseSignature({ strokes: '' }), 'UTC').drawing,
    null,
  );
});

const REFUSED_SIGNATURES = [
  ['no consent', { consent: undefined }, /Check the box/],
  ['no name', { signerName: ' ' }, /Full name is required/],
  ['a stray dot', { strokes: [[50, 50, 51, 50]] }, /only a dot/],
  ['a point off the pad', { strokes: [[0, 0, 601, 0]] }, /couldn’t be read/],
  [
    'markup for a coordinate',
    { strokes: [[0, '"/><script>']] },
    /couldn’t be read/,
  ],
  ['malformed JSON', { strokes: '[[1,' }, /couldn’t be read/],
  [
    'too many points',
    { strokes: Array(MAX_SIGNATURE_POINT_COUNT).fill(STROKES[0]) },
    /too long/,
  ],
];
for (const [description, overrides, expectedMessage] of REFUSED_SIGNATURES) {
  test(`a signature with ${description} is refused`, () => {
    assert.throws(() => parseSignature(overrides), expectedMessage);
  });
}

test('the time of signing is given in the company’s zone', () => {
  assert.equal(
    describeSignature(parseSignature(), 'America/Chicago').summary,
    'Signed by José Peña on May 1, 2027 at 11:30 PM CDT',
  );
});

test('cropping never cuts off any ink', () => {
  const point = fc.tuple(
    fc.nat(SIGNATURE_PAD.width),
    fc.nat(SIGNATURE_PAD.height),
  );
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), points => {
      const { drawing } = describeSignature(
        { ...parseSignature(), strokes: [points.flat()] },
        'UTC',
      );
      const [left, top, width, height] = drawing.viewBox.split(' ').map(Number);
      assert.ok(
        points.every(
          ([x, y]) =>
            x > left && x < left + width && y > top && y < top + height,
        ),
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('the customer’s page has the same consent text and pad as the app', () => {
  const html = renderTemplate('signatures/signatureFields', {});
  assert.ok(html.includes(SIGNATURE_CONSENT_TEXT));
  assert.ok(
    html.includes(
      `viewBox="0 0 ${SIGNATURE_PAD.width} ${SIGNATURE_PAD.height}"`,
    ),
  );
});
