import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { sumDecimals } from '../../domain/numbers.js';
import { presentQuote } from '../../domain/quotePresentation.js';
import { quoteSchema } from '../../domain/quoteSchema.js';
import { calculateSquares } from '../../domain/quoteSquares.js';
import {
  calculateQuote,
  calculateTotals,
  getDefaultSelection,
} from '../../domain/quoteTotals.js';
import { validateInput } from '../../domain/validation.js';
import { PROPOSAL, SIMPLE_ROOF } from '../support/quotes.js';
import {
  quoteArbitrary,
  simpleRoofArbitrary,
} from '../support/randomQuotes.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const samples = JSON.parse(
  readFileSync(new URL('../fixtures/quotes.json', import.meta.url)),
);

const parseQuote = input =>
  validateInput(quoteSchema, {
    ...SIMPLE_ROOF,
    validUntil: '2027-05-01',
    ...input,
  });

const toScaledInteger = (decimal, scale) =>
  BigInt(new Big(decimal).times(scale).toFixed());

for (const { squares, total, ...input } of samples) {
  test(`${input.footprintSqft} sq ft at ${input.pitchRise}/12 is ${squares} squares and ${total}`, () => {
    const price = calculateQuote(parseQuote(input));
    assert.deepEqual([price.squares, price.total], [squares, total]);
  });
}

test('squares is the least tenth that covers the roof', () => {
  fc.assert(
    fc.property(simpleRoofArbitrary, roof => {
      const tenths = toScaledInteger(calculateSquares(roof), 10);
      const requiredSquared =
        BigInt(roof.footprintSqft * (100 + roof.wastePct)) ** 2n *
        BigInt(144 + roof.pitchRise ** 2);
      assert.ok((12000n * tenths) ** 2n >= requiredSquared);
      assert.ok((12000n * (tenths - 1n)) ** 2n < requiredSquared);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});

test('splitting a roof into sections of the same pitch leaves its squares unchanged', () => {
  fc.assert(
    fc.property(
      simpleRoofArbitrary,
      fc.integer({ min: 1, max: 99 }),
      (roof, porchArea) => {
        const sections = [porchArea, roof.footprintSqft - porchArea].map(
          areaSqft => ({
            measure: 'footprint',
            areaSqft,
            pitchRise: roof.pitchRise,
          }),
        );
        assert.equal(
          calculateSquares({ sections, wastePct: roof.wastePct }),
          calculateSquares(roof),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('sections of each measure are summed before rounding up', () => {
  // 1,118.03 + 474.34 + 301 = 1,893.38 sq ft. Rounding each section would give 19.1.
  const quote = parseQuote({
    wastePct: 0,
    sections: [
      { measure: 'footprint', areaSqft: 1000, pitchRise: 6 },
      { measure: 'dimensions', lengthFt: 20, widthFt: 22.5, pitchRise: 4 },
      { measure: 'area', areaSqft: 301, pitchRise: 12 },
    ],
  });
  assert.equal(calculateSquares(quote), '19.0');
});

test('the total equals the exact rational result, rounded once', () => {
  fc.assert(
    fc.property(quoteArbitrary, input => {
      const price = calculateQuote(parseQuote(input));
      const lines = [
        {
          qty: price.squares,
          unitPrice: input.pricePerSquare,
          taxed: input.roofTaxed,
        },
        ...input.lineItems.filter(item => !item.optional),
      ];
      // Amounts are in thousandths of a cent, and the tax rate in thousandths of a percent.
      const sumAmounts = items =>
        items.reduce(
          (sum, item) =>
            sum +
            toScaledInteger(item.qty, 1000) *
              toScaledInteger(item.unitPrice, 100),
          0n,
        );
      const gross = sumAmounts(lines);
      const taxed = sumAmounts(lines.filter(line => line.taxed));
      const net = gross - toScaledInteger(input.discount, 100000);
      const numerator =
        net * (gross * 100000n + taxed * toScaledInteger(input.taxPct, 1000));
      const denominator = gross * 100000n * 1000n;
      const expectedCents = (2n * numerator + denominator) / (2n * denominator);
      assert.equal(toScaledInteger(price.total, 100), expectedCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the subtotal and a tax of zero or more add up to the total', () => {
  fc.assert(
    fc.property(quoteArbitrary, input => {
      const { subtotal, tax, total } = calculateQuote(parseQuote(input));
      assert.ok(new Big(tax).gte(0));
      assert.equal(new Big(subtotal).plus(tax).toFixed(2), total);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the amounts shown above the subtotal add up to it', () => {
  fc.assert(
    fc.property(quoteArbitrary, input => {
      const quote = parseQuote(input);
      const { lines, summaryRows } = presentQuote(
        quote,
        getDefaultSelection(quote),
      );
      const subtotalIndex = summaryRows.findIndex(
        row => row.label === 'Subtotal',
      );
      const amounts = [...lines, ...summaryRows.slice(0, subtotalIndex)].map(
        row => row.amount,
      );
      assert.equal(
        sumDecimals(amounts).toFixed(2),
        summaryRows[subtotalIndex].amount,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a taxed quote marks its untaxed lines', () => {
  const quote = parseQuote({
    lineItems: [
      { description: 'Permit', qty: 1, unitPrice: 160, taxed: false },
    ],
    taxPct: 8.25,
  });
  assert.deepEqual(
    presentQuote(quote, getDefaultSelection(quote)).lines.map(
      line => line.detail,
    ),
    ['24.6 squares × $400.00', '1 × $160.00, no tax'],
  );
});

test('a discount is spread over taxed and untaxed amounts in proportion', () => {
  const quote = parseQuote({
    lineItems: [
      { description: 'Permit', qty: 1, unitPrice: 160, taxed: false },
    ],
    discount: 500,
    taxPct: 8.25,
  });
  assert.equal(calculateQuote(quote).total, '10271.21');
});

test('a discount of the whole amount shown gives zero when that amount was rounded up', () => {
  const quote = parseQuote({
    footprintSqft: 1500,
    pitchRise: 8,
    pricePerSquare: '399.95',
    discount: '7959.01',
    taxPct: 8.25,
  });
  assert.equal(calculateQuote(quote).total, '0.00');
});

test('the total and deposit follow the selected tier and optional items', () => {
  const price = calculateQuote(parseQuote({ ...PROPOSAL, depositPct: 33 }), {
    tier: 'best',
    optionalIndexes: [0],
  });
  assert.deepEqual([price.total, price.deposit], ['13172.00', '4346.76']);
});

test('a credit cancels the same charge to the cent', () => {
  const calculateTotal = unitPrice =>
    calculateTotals({
      lineItems: [{ qty: '1', unitPrice, taxed: true }],
      taxPct: '8.25',
    }).total;
  assert.deepEqual(
    [calculateTotal('10'), calculateTotal('-10')],
    ['10.83', '-10.83'],
  );
});
