// Roofing squares in exact integer arithmetic. Floating point gives 16.6 for 1,500 sq ft,
// flat, with 10% waste; the answer is 16.5.
import Big from 'big.js';
import { getMeasuredArea, listRoofSections } from './quoteRoof.js';

const PITCH_RUN = 12n;
// Length and width have two decimals each, so an area times AREA_SCALE is an integer.
const AREA_SCALE = 10000;
const SQFT_PER_TENTH_SQUARE = 10n;
const INITIAL_ROOT_SCALE = 1000000n;

const divideRoundingUp = (dividend, divisor) =>
  (dividend + divisor - 1n) / divisor;

/** Returns the floor and ceiling of `scale * sqrt(144 + rise²)`, by Newton's method from above. */
const boundSlopeLength = (rise, scale) => {
  const radicand = (PITCH_RUN * PITCH_RUN + rise * rise) * scale * scale;
  let root = (PITCH_RUN + rise) * scale;
  while (root * root > radicand) {
    root = (root + radicand / root) / 2n;
  }
  return { lower: root, upper: root * root === radicand ? root : root + 1n };
};

/**
 * Rounds a lower and an upper bound up, and repeats with more precision until they agree. It
 * terminates because the bounds are equal unless the sum is irrational, and so not a whole tenth.
 */
const countTenths = (sections, wastePct, scale) => {
  let lowerSum = 0n;
  let upperSum = 0n;
  for (const section of sections) {
    const area = BigInt(getMeasuredArea(section).times(AREA_SCALE).toFixed());
    // A measured roof area already includes the slope.
    const rise = section.measure === 'area' ? 0n : BigInt(section.pitchRise);
    const { lower, upper } = boundSlopeLength(rise, scale);
    lowerSum += area * lower;
    upperSum += area * upper;
  }
  const wasteFactor = BigInt(100 + wastePct);
  const divisor =
    BigInt(AREA_SCALE) * PITCH_RUN * scale * 100n * SQFT_PER_TENTH_SQUARE;
  const tenths = divideRoundingUp(lowerSum * wasteFactor, divisor);
  return tenths === divideRoundingUp(upperSum * wasteFactor, divisor)
    ? tenths
    : countTenths(sections, wastePct, scale * scale);
};

/** Sums the sections, adds waste, and rounds up once to a tenth: `"24.6"`. */
export const calculateSquares = roof => {
  const tenths = countTenths(
    listRoofSections(roof),
    roof.wastePct,
    INITIAL_ROOT_SCALE,
  );
  return new Big(tenths.toString()).div(10).toFixed(1);
};

/** For display only: `"1.118"` for a 6/12 pitch. */
export const formatPitchMultiplier = pitchRise =>
  (Math.hypot(12, pitchRise) / 12).toFixed(3);
