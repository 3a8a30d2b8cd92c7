// Turns the sold roof and its edge lengths into whole packs of each material.
import Big from 'big.js';
import { formatNumber, sumDecimals } from './numbers.js';

const INCHES_PER_FOOT = 12;
const BUNDLES = ['bundle', 'bundles'];
const ROLLS = ['roll', 'rolls'];

const sumLengths = (...lengths) =>
  sumDecimals(lengths.map(length => length ?? 0));
const measureSquares = ({ squares }) => new Big(squares);
const describeSquares = squares =>
  `${formatNumber(squares)} squares with waste`;
const describeFeetOf = edges => feet => `${formatNumber(feet)} ft of ${edges}`;

// `measure` gives what must be covered, and `countPacks` the unrounded packs. Each divides last, so whole results stay exact.
export const MATERIALS = {
  shingles: {
    description: 'Shingles',
    units: BUNDLES,
    measure: measureSquares,
    describeBasis: describeSquares,
    countPacks: (squares, coverage) => squares.times(coverage.bundlesPerSquare),
  },
  underlayment: {
    description: 'Underlayment',
    units: ROLLS,
    measure: measureSquares,
    describeBasis: describeSquares,
    countPacks: (squares, coverage) =>
      squares.div(coverage.underlaymentRollSquares),
  },
  iceAndWater: {
    description: 'Ice and water',
    units: ROLLS,
    measure: ({ eaveFt, valleyFt }, coverage) =>
      sumLengths(
        sumLengths(eaveFt).times(coverage.iceAndWaterEaveRowCount),
        valleyFt,
      ),
    describeBasis: describeFeetOf('eaves and valleys'),
    countPacks: (feet, coverage) => feet.div(coverage.iceAndWaterRollFt),
  },
  starter: {
    description: 'Starter',
    units: BUNDLES,
    measure: ({ eaveFt, rakeFt }) => sumLengths(eaveFt, rakeFt),
    describeBasis: describeFeetOf('eaves and rakes'),
    countPacks: (feet, coverage) => feet.div(coverage.starterBundleFt),
  },
  ridgeCap: {
    description: 'Ridge cap',
    units: BUNDLES,
    measure: ({ ridgeFt, hipFt }) => sumLengths(ridgeFt, hipFt),
    describeBasis: describeFeetOf('ridges and hips'),
    countPacks: (feet, coverage) => feet.div(coverage.capBundleFt),
  },
  dripEdge: {
    description: 'Drip edge',
    units: ['piece', 'pieces'],
    measure: ({ eaveFt, rakeFt }) => sumLengths(eaveFt, rakeFt),
    describeBasis: describeFeetOf('eaves and rakes'),
    countPacks: (feet, { dripEdgePieceFt, dripEdgeLapIn }) =>
      feet
        .times(INCHES_PER_FOOT)
        .div(
          new Big(dripEdgePieceFt).times(INCHES_PER_FOOT).minus(dripEdgeLapIn),
        ),
  },
  nails: {
    description: 'Nails',
    units: ['box', 'boxes'],
    measure: ({ squares }, coverage) =>
      new Big(squares).times(coverage.nailsPerSquare).round(0, Big.roundUp),
    describeBasis: (nailCount, coverage) =>
      `${formatNumber(nailCount)} nails, ${formatNumber(coverage.nailsPerBox)} a box`,
    countPacks: (nailCount, coverage) => nailCount.div(coverage.nailsPerBox),
  },
};

/** Returns `[{ key, description, basis, calculatedQuantity, quantity, unit }]` for every standard material. */
export const calculateMaterials = ({ scope, list, coverage }) =>
  Object.entries(MATERIALS).map(([key, material]) => {
    const amount = material.measure(
      { ...list, squares: scope.squares },
      coverage,
    );
    const calculatedQuantity = material
      .countPacks(amount, coverage)
      .round(0, Big.roundUp)
      .toFixed();
    const quantity = String(list.quantityOverrides[key] ?? calculatedQuantity);
    return {
      key,
      description: material.description,
      basis: amount.gt(0) ? material.describeBasis(amount, coverage) : null,
      calculatedQuantity,
      quantity,
      unit: material.units[quantity === '1' ? 0 : 1],
    };
  });

/** What to order: the standard materials that have a quantity, each with its `product`, then the added items. */
export const listOrderItems = ({ scope, list, coverage }) => {
  const productsByKey = {
    shingles: [scope.product, list.shingleColor].filter(Boolean).join(', '),
    ridgeCap: list.shingleColor,
  };
  return [
    ...calculateMaterials({ scope, list, coverage })
      .filter(item => item.quantity !== '0')
      .map(item => ({ ...item, product: productsByKey[item.key] ?? '' })),
    ...list.extraItems,
  ];
};

export const formatQuantity = (quantity, unit) =>
  [formatNumber(quantity), unit].filter(Boolean).join(' ');
