import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calculateClaim, claimSchema } from '../../domain/insuranceClaims.js';
import { validateInput } from '../../domain/validation.js';
import { formatCents, sumCents } from '../support/cents.js';

const CLAIM = {
  carrier: 'Lone Oak Mutual',
  replacementCost: '10000.00',
  depreciation: '2500.00',
  isDepreciationRecoverable: true,
  deductible: '500.00',
  supplements: [],
  checks: [],
};

const calculateOwed = (overrides, jobs = []) => {
  const amounts = calculateClaim({ ...CLAIM, ...overrides }, jobs);
  return { carrier: amounts.carrierOwes, homeowner: amounts.homeownerOwes };
};

test('10,000 less 2,500 depreciation and a 500 deductible is a first check of 7,000', () => {
  assert.equal(calculateClaim(CLAIM, []).firstCheck, '7000.00');
});

test('after the first check the carrier owes the recoverable depreciation', () => {
  assert.deepEqual(calculateOwed({ checks: [{ amount: '7000.00' }] }), {
    carrier: '2500.00',
    homeowner: '500.00',
  });
});

test('the homeowner owes depreciation that is not recoverable', () => {
  assert.deepEqual(calculateOwed({ isDepreciationRecoverable: false }), {
    carrier: '7000.00',
    homeowner: '3000.00',
  });
});

test('only approved supplements add to what the carrier owes', () => {
  const supplements = [
    { amount: '800.00', status: 'approved' },
    { amount: '40.00', status: 'requested' },
    { amount: '2.00', status: 'denied' },
  ];
  assert.equal(calculateOwed({ supplements }).carrier, '10300.00');
});

test('a deductible above the cash value comes out of the depreciation', () => {
  const { firstCheck, carrierOwes } = calculateClaim(
    { ...CLAIM, deductible: '8000.00' },
    [],
  );
  assert.deepEqual([firstCheck, carrierOwes], ['0.00', '2000.00']);
});

test('the homeowner owes a carrier check until it is recorded as a payment', () => {
  const checks = [{ amount: '7000.00' }];
  const getHomeownerOwes = balance =>
    calculateOwed({ checks }, [{ balance, contractTotal: '10000.00' }])
      .homeowner;
  assert.equal(getHomeownerOwes('10000.00'), '7500.00');
  assert.equal(getHomeownerOwes('3000.00'), '500.00');
});

test('the homeowner owes upgrades beyond the claim', () => {
  assert.equal(
    calculateOwed({}, [{ balance: '11200.00', contractTotal: '11200.00' }])
      .homeowner,
    '1700.00',
  );
});

test('an approved supplement with no change order is a contract shortfall', () => {
  const { contractShortfall } = calculateClaim(
    { ...CLAIM, supplements: [{ amount: '640.00', status: 'approved' }] },
    [{ balance: '10000.00', contractTotal: '10000.00' }],
  );
  assert.equal(contractShortfall, '640.00');
});

test('a deposit above the deductible leaves the carrier owing more than the balance', () => {
  const jobs = [{ balance: '7000.00', contractTotal: '10000.00' }];
  assert.equal(calculateClaim(CLAIM, jobs).carrierExcess, '2500.00');
});

test('a cancelled job has no contract shortfall', () => {
  const jobs = [
    { status: 'cancelled', balance: '0.00', contractTotal: '0.00' },
  ];
  assert.equal(calculateClaim(CLAIM, jobs).contractShortfall, '0.00');
});

test('before any check, the two shares add up to the replacement cost', () => {
  const cents = fc.nat(5000000);
  fc.assert(
    fc.property(
      cents,
      cents,
      cents,
      fc.boolean(),
      (cashValue, depreciation, deductible, isDepreciationRecoverable) => {
        const owed = calculateOwed({
          replacementCost: formatCents(cashValue + depreciation),
          depreciation: formatCents(depreciation),
          deductible: formatCents(deductible),
          isDepreciationRecoverable,
        });
        assert.equal(sumCents(Object.values(owed)), cashValue + depreciation);
      },
    ),
    { seed: 8 },
  );
});

test('depreciation cannot exceed the replacement cost', () => {
  assert.throws(
    () => validateInput(claimSchema, { ...CLAIM, depreciation: '$10,000.01' }),
    /Depreciation can’t be more than the replacement cost/,
  );
});
