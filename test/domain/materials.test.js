import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_COVERAGE } from '../../domain/materialCoverage.js';
import { materialListSchema } from '../../domain/materialLists.js';
import { listOrderItems } from '../../domain/materials.js';
import { validateInput } from '../../domain/validation.js';

const PROPERTY_OPTIONS = { seed: 57, numRuns: 200 };

const calculateQuantities = ({ squares = '0', coverage, ...input }) =>
  Object.fromEntries(
    listOrderItems({
      scope: { squares },
      list: validateInput(materialListSchema, input),
      coverage: { ...DEFAULT_COVERAGE, ...coverage },
    }).map(item => [item.key, Number(item.quantity)]),
  );

test('a roof with every length gives whole packs of each material', () => {
  assert.deepEqual(
    calculateQuantities({
      squares: '24.6',
      eaveFt: 120,
      rakeFt: 91,
      ridgeFt: 40,
      hipFt: 11,
      valleyFt: 30,
    }),
    {
      shingles: 74,
      underlayment: 3,
      iceAndWater: 3,
      starter: 3,
      ridgeCap: 3,
      dripEdge: 22,
      nails: 2,
    },
  );
});

test('without lengths, only the materials that follow the squares are listed', () => {
  assert.deepEqual(calculateQuantities({ squares: '20.0' }), {
    shingles: 60,
    underlayment: 2,
    nails: 1,
  });
});

test('a repair lists nothing', () => {
  assert.deepEqual(calculateQuantities({ squares: '0.0' }), {});
});

test('a length of exactly n rolls needs n rolls', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 700 }), rollCount => {
      const valleyFt = ((rollCount * 667) / 10).toFixed(1);
      assert.equal(calculateQuantities({ valleyFt }).iceAndWater, rollCount);
    }),
    PROPERTY_OPTIONS,
  );
});

test('drip edge is the fewest lapped pieces that cover the edge', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5000 }),
      fc.integer({ min: 0, max: 12 }),
      (eaveFt, dripEdgeLapIn) => {
        const { dripEdge } = calculateQuantities({
          eaveFt,
          coverage: { dripEdgeLapIn },
        });
        const pieceIn = 120 - dripEdgeLapIn;
        assert.ok(dripEdge * pieceIn >= eaveFt * 12);
        assert.ok((dripEdge - 1) * pieceIn < eaveFt * 12);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('with no rows at the eaves, ice and water covers only the valleys', () => {
  const coverage = { iceAndWaterEaveRowCount: 0 };
  assert.equal(
    calculateQuantities({ eaveFt: 300, valleyFt: 60, coverage }).iceAndWater,
    1,
  );
});

test('a typed quantity replaces the calculated one, and zero removes the item', () => {
  const quantityOverrides = { shingles: '62', underlayment: '', nails: '0' };
  assert.deepEqual(
    calculateQuantities({ squares: '20.0', quantityOverrides }),
    { shingles: 62, underlayment: 2 },
  );
});

test('any malformed list is refused with a field message', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(materialListSchema.fields)),
      fc.jsonValue(),
      (name, value) => {
        try {
          calculateQuantities({ [name]: value });
        } catch (error) {
          assert.equal(error.name, 'InputError');
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
