// How far one pack of each material goes. The owner can change every figure.
import { object } from 'yup';
import { decimalField, integerField } from './fields.js';

export const DEFAULT_COVERAGE = {
  bundlesPerSquare: '3.00',
  underlaymentRollSquares: '10.00',
  iceAndWaterRollFt: '66.70',
  iceAndWaterEaveRowCount: 1,
  starterBundleFt: '105.00',
  capBundleFt: '25.00',
  dripEdgePieceFt: '10.00',
  dripEdgeLapIn: '2.00',
  nailsPerSquare: 320,
  nailsPerBox: 7200,
};

const figureField = (label, min, max) =>
  decimalField(label, { min, max, decimalPlaces: 2, required: true });
const countField = (label, min, max) =>
  integerField(label, { min, max, required: true });

export const coverageSchema = object({
  bundlesPerSquare: figureField('Bundles per square', 1, 10),
  underlaymentRollSquares: figureField('Underlayment', 1, 50),
  iceAndWaterRollFt: figureField('Ice and water', 1, 500),
  iceAndWaterEaveRowCount: countField('Rows at the eaves', 0, 5),
  starterBundleFt: figureField('Starter', 1, 500),
  capBundleFt: figureField('Ridge cap', 1, 500),
  dripEdgePieceFt: figureField('Drip edge', 2, 50),
  dripEdgeLapIn: figureField('Drip edge lap', 0, 12),
  nailsPerSquare: countField('Nails per square', 1, 2000),
  nailsPerBox: countField('Nails per box', 100, 50000),
});
