import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tryValidateInput } from '../../domain/validation.js';
import { parseSelection } from '../../domain/quoteAcceptance.js';
import {
  previewQuote,
  QUOTE_FIELD_NAMES,
  quoteSchema,
} from '../../domain/quoteSchema.js';
import { PROPOSAL, SIMPLE_ROOF } from '../support/quotes.js';
import { quoteArbitrary } from '../support/randomQuotes.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const ITEM = { description: 'Pipe boot', qty: '2', unitPrice: '45' };

const validateQuote = input =>
  tryValidateInput(quoteSchema, {
    ...SIMPLE_ROOF,
    validUntil: '2027-05-01',
    ...input,
  });

test('reads numbers as people type them', () => {
  const { value } = validateQuote({
    footprintSqft: '1,200',
    pricePerSquare: '$400',
    taxPct: ' 8.25 % ',
    discount: '',
  });
  assert.deepEqual(
    [value.footprintSqft, value.pricePerSquare, value.taxPct, value.discount],
    [1200, '400.00', '8.250', '0.00'],
  );
});

for (const pitchRise of ['6/12', ' 6 / 12 ', '6:12', '6 in 12']) {
  test(`reads the pitch "${pitchRise}" as 6`, () => {
    assert.equal(validateQuote({ pitchRise }).value.pitchRise, 6);
  });
}

test('a bullet pasted from Word becomes an ordinary one', () => {
  assert.equal(
    validateQuote({ notes: '\uf0b7 Tear-off' }).value.notes,
    '• Tear-off',
  );
});

const REFUSALS = [
  ['a footprint of 99', { footprintSqft: 99 }, 'footprintSqft'],
  ['a footprint of 50,001', { footprintSqft: 50001 }, 'footprintSqft'],
  ['a blank pitch', { pitchRise: '' }, 'pitchRise'],
  ['a pitch of 25', { pitchRise: 25 }, 'pitchRise'],
  ['a pitch over another run', { pitchRise: '1/4' }, 'pitchRise'],
  ['31% waste', { wastePct: 31 }, 'wastePct'],
  ['an ambiguous price', { pricePerSquare: '412,50' }, 'pricePerSquare'],
  ['four decimals of tax', { taxPct: '8.8755' }, 'taxPct'],
  ['February 30', { validUntil: '2027-02-30' }, 'validUntil'],
  ['a discount above the subtotal', { discount: '9840.01' }, 'discount'],
  [
    'a discount above the cheapest tier',
    { ...PROPOSAL, discount: '8610.01' },
    'discount',
  ],
  [
    'a tier offered twice',
    { alternatives: [{ tier: 'better', pricePerSquare: 1 }] },
    'alternatives',
  ],
  [
    'an exponent as a quantity',
    { lineItems: [ITEM, { ...ITEM, qty: '1e3' }] },
    'lineItems[1].qty',
  ],
  [
    'a negative unit price',
    { lineItems: [{ ...ITEM, unitPrice: '-5' }] },
    'lineItems[0].unitPrice',
  ],
  ['201 line items', { lineItems: Array(201).fill(ITEM) }, 'lineItems'],
  [
    'a total of ten million',
    { lineItems: [{ ...ITEM, unitPrice: 5000000 }] },
    'lineItems',
  ],
  [
    'a repair of optional items alone',
    { kind: 'repair', lineItems: [{ ...ITEM, optional: true }] },
    'lineItems',
  ],
  ['sections with none given', { kind: 'sections' }, 'sections'],
  [
    'sections under 100 sq ft',
    { sections: [{ areaSqft: 99, pitchRise: 4 }] },
    'sections',
  ],
  [
    'a length with no width',
    { sections: [{ measure: 'dimensions', lengthFt: 40, pitchRise: 4 }] },
    'sections[0].widthFt',
  ],
];

for (const [description, input, expectedPath] of REFUSALS) {
  test(`refuses ${description}`, () => {
    assert.deepEqual(Object.keys(validateQuote(input).fields), [expectedPath]);
  });
}

test('a repair ignores the roof fields that its form hides', () => {
  const { value } = validateQuote({
    kind: 'repair',
    footprintSqft: '5',
    pricePerSquare: 'x',
    lineItems: [ITEM],
  });
  assert.deepEqual([value.footprintSqft, value.pricePerSquare], [null, '0.00']);
});

test('a validated quote validates to itself', () => {
  fc.assert(
    fc.property(quoteArbitrary, input => {
      const { value } = validateQuote(input);
      assert.notEqual(value, null);
      assert.deepEqual(
        validateQuote(JSON.parse(JSON.stringify(value))).value,
        value,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('any JSON value in any field gives a quote or a message', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...QUOTE_FIELD_NAMES),
      fc.jsonValue(),
      (fieldName, fieldValue) => {
        const { value, fields } = validateQuote({ [fieldName]: fieldValue });
        assert.equal(value === null, Object.keys(fields).length > 0);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 600 },
  );
});

test('a preview has a price while only the date is missing', () => {
  const { quote } = previewQuote({ ...SIMPLE_ROOF, validUntil: '' });
  assert.equal(quote.pricePerSquare, '400.00');
});

test('a preview without a price says what is missing', () => {
  assert.deepEqual(previewQuote({ ...SIMPLE_ROOF, pitchRise: '' }), {
    quote: null,
    message: 'Pitch is required.',
  });
});

test('a selection counts a repeated optional item once', () => {
  const { value } = validateQuote(PROPOSAL);
  assert.deepEqual(parseSelection(value, { optionalIndexes: ['0', '0'] }), {
    tier: 'better',
    optionalIndexes: [0],
  });
});

test('a selection cannot name a tier or an item that is not offered', () => {
  const { value } = validateQuote({ lineItems: [ITEM] });
  for (const input of [
    { tier: 'good' },
    { optionalIndexes: [0] },
    { optionalIndexes: [7] },
  ]) {
    assert.throws(() => parseSelection(value, input), /isn’t on this quote/);
  }
});
