// An insurance claim's input rules, and what the carrier and the homeowner each owe.
import Big from 'big.js';
import { object } from 'yup';
import { findEntry } from './entryLists.js';
import {
  booleanField,
  dateField,
  emailField,
  enumField,
  moneyField,
  phoneField,
  textField,
} from './fields.js';
import { clampToZero, minDecimal, sumAmounts } from './jobLedger.js';
import { sumDecimals } from './numbers.js';

export const SUPPLEMENT_STATUS_LABELS = {
  requested: 'Requested',
  approved: 'Approved',
  denied: 'Denied',
};
export const MAX_CLAIM_ENTRY_COUNT = 50;
export const DEDUCTIBLE_WARNING =
  'This is an insurance job. Some states forbid waiving or rebating a deductible, so check that this discount doesn’t cover it.';

// A value that failed to parse is not a string, and has its own message.
const isWithinReplacementCost = (depreciation, { parent }) => {
  const replacementCost = parent.replacementCost ?? '0';
  return (
    typeof depreciation !== 'string' ||
    typeof replacementCost !== 'string' ||
    new Big(depreciation).lte(replacementCost)
  );
};

export const claimSchema = object({
  carrier: textField('Carrier', { required: true, maxLength: 120 }),
  claimNumber: textField('Claim number', { maxLength: 60, defaultValue: '' }),
  dateOfLoss: dateField('Date of loss'),
  adjusterName: textField('Adjuster', { maxLength: 120, defaultValue: '' }),
  adjusterPhone: phoneField('Adjuster’s phone'),
  adjusterEmail: emailField('Adjuster’s e-mail'),
  replacementCost: moneyField('Replacement cost'),
  depreciation: moneyField('Depreciation').test(
    'withinReplacementCost',
    'Depreciation can’t be more than the replacement cost.',
    isWithinReplacementCost,
  ),
  isDepreciationRecoverable: booleanField('Recoverable depreciation', {
    defaultValue: true,
  }),
  deductible: moneyField('Deductible'),
});

/** The schemas of the entries in a claim's two lists. */
export const CLAIM_ENTRY_SCHEMAS = {
  supplements: object({
    description: textField('Description', { required: true, maxLength: 200 }),
    amount: moneyField('Amount', { required: true, min: 0.01 }),
    status: enumField('Status', Object.keys(SUPPLEMENT_STATUS_LABELS), {
      defaultValue: 'requested',
    }),
  }),
  checks: object({
    amount: moneyField('Amount', { required: true, min: 0.01 }),
    receivedDate: dateField('Date received', { required: true }),
    reference: textField('Check number', { maxLength: 60, defaultValue: '' }),
  }),
};

/**
 * The carrier first pays replacement cost less depreciation and the deductible, and later the
 * recoverable depreciation and approved supplements. Once the lead has `jobs`, the homeowner owes
 * the part of their balance that is not still to come from the carrier, and `contractShortfall` is
 * how far their contracts fall below the claim. `carrierExcess` is the part still to come from the
 * carrier that their balance no longer needs.
 */
export const calculateClaim = (claim, jobs) => {
  const replacementCost = new Big(claim.replacementCost ?? 0);
  const depreciation = claim.depreciation ?? 0;
  const deductible = claim.deductible ?? 0;
  const supplementTotal = sumAmounts(
    claim.supplements.filter(({ status }) => status === 'approved'),
  );
  const claimTotal = replacementCost.plus(supplementTotal);
  const carrierShare = clampToZero(
    claimTotal
      .minus(deductible)
      .minus(claim.isDepreciationRecoverable ? 0 : depreciation),
  );
  const checkTotal = sumAmounts(claim.checks);
  const carrierOwes = clampToZero(carrierShare.minus(checkTotal));
  const homeownerOwes =
    jobs.length > 0
      ? sumDecimals(jobs.map(job => job.balance)).minus(carrierOwes)
      : claimTotal.minus(carrierShare);
  const contractShortfall = jobs.some(job => job.status !== 'cancelled')
    ? claimTotal.minus(sumDecimals(jobs.map(job => job.contractTotal)))
    : 0;
  return {
    firstCheck: clampToZero(
      replacementCost.minus(depreciation).minus(deductible),
    ).toFixed(2),
    supplementTotal: supplementTotal.toFixed(2),
    carrierShare: carrierShare.toFixed(2),
    checkTotal: checkTotal.toFixed(2),
    carrierOwes: carrierOwes.toFixed(2),
    homeownerOwes: clampToZero(homeownerOwes).toFixed(2),
    carrierExcess: minDecimal(
      clampToZero(homeownerOwes.neg()),
      carrierOwes,
    ).toFixed(2),
    contractShortfall: clampToZero(contractShortfall).toFixed(2),
  };
};

/** The payment takes the check's id, so a check is counted on the job at most once. */
export const buildCheckPayment = (claim, check, paymentDate) => ({
  id: check.id,
  kind: 'payment',
  method: 'check',
  amount: check.amount,
  reference: `${claim.carrier} ${check.reference}`.trim(),
  paymentDate,
});

export const findCheckPayment = (check, jobs) =>
  findEntry(
    jobs.flatMap(job => job.payments),
    check.id,
  );
