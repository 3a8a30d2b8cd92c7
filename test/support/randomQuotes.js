// fast-check arbitraries for quote inputs.
import Big from 'big.js';
import fc from 'fast-check';

const createDecimalArbitrary = (min, max, decimalPlaces) => {
  const scale = 10 ** decimalPlaces;
  return fc
    .integer({ min: min * scale, max: max * scale })
    .map(units => new Big(units).div(scale).toFixed(decimalPlaces));
};

const pitchArbitrary = fc.integer({ min: 0, max: 24 });
const priceArbitrary = createDecimalArbitrary(200, 1500, 2);

export const simpleRoofArbitrary = fc.record({
  footprintSqft: fc.integer({ min: 100, max: 50000 }),
  pitchRise: pitchArbitrary,
  wastePct: fc.integer({ min: 0, max: 30 }),
});

const sectionedRoofArbitrary = fc.record({
  sections: fc.array(
    fc.record({
      measure: fc.constantFrom('footprint', 'dimensions', 'area'),
      areaSqft: createDecimalArbitrary(100, 3000, 2),
      lengthFt: createDecimalArbitrary(10, 80, 2),
      widthFt: createDecimalArbitrary(10, 50, 2),
      pitchRise: pitchArbitrary,
    }),
    { minLength: 1, maxLength: 5 },
  ),
  wastePct: fc.integer({ min: 0, max: 30 }),
});

const pricingArbitrary = fc.record({
  tier: fc.constant('better'),
  pricePerSquare: priceArbitrary,
  lineItems: fc.array(
    fc.record({
      description: fc.constantFrom('Decking', 'Ridge vent', 'Permit'),
      qty: createDecimalArbitrary(1, 200, 3),
      unitPrice: createDecimalArbitrary(0, 900, 2),
      optional: fc.boolean(),
      taxed: fc.boolean(),
    }),
    { maxLength: 6 },
  ),
  // The smallest roof costs at least 200.
  discount: createDecimalArbitrary(0, 200, 2),
  taxPct: createDecimalArbitrary(0, 12, 3),
  roofTaxed: fc.boolean(),
});

export const quoteArbitrary = fc
  .tuple(
    fc.oneof(simpleRoofArbitrary, sectionedRoofArbitrary),
    pricingArbitrary,
  )
  .map(([roof, pricing]) => ({ ...roof, ...pricing }));

export const sampleQuoteInputs = (quoteCount, seed) =>
  fc.sample(quoteArbitrary, { numRuns: quoteCount, seed, unbiased: true });
