import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { AGE_PENALTY_DELAY_MS, scoreLead } from '../../domain/leadScore.js';
import {
  advanceLeadStatus,
  LEAD_STATUSES,
  URGENCY_LABELS,
} from '../../domain/leads.js';
import { addMilliseconds } from '../../domain/time.js';

const SEEDED = { seed: 20270108 };
const CREATED_AT = '2027-03-10T15:00:00.000Z';
const NEW_LEAD = { status: 'new', urgency: 'planning', createdAt: CREATED_AT };

const getScoreAtAge = (lead, ageMs) =>
  scoreLead(lead, addMilliseconds(CREATED_AT, ageMs)).score;

for (const [fields, expectedScore] of [
  [{}, 20],
  [{ urgency: 'emergency' }, 50],
  [{ urgency: 'soon' }, 35],
  [{ stormDamage: true }, 35],
  [{ insuranceClaim: true }, 30],
  [{ phone: '+15125550142' }, 20],
  [{ phone: '+15125550142', email: 'ines@example.com' }, 30],
  [{ footprintSqft: 2000 }, 25],
]) {
  test(`a lead with ${JSON.stringify(fields)} scores ${expectedScore}`, () => {
    assert.equal(getScoreAtAge({ ...NEW_LEAD, ...fields }, 0), expectedScore);
  });
}

test('the age penalty starts one millisecond after seven days', () => {
  assert.equal(getScoreAtAge(NEW_LEAD, AGE_PENALTY_DELAY_MS), 20);
  assert.equal(getScoreAtAge(NEW_LEAD, AGE_PENALTY_DELAY_MS + 1), 5);
});

test('a contacted lead has no age penalty', () => {
  assert.equal(
    getScoreAtAge(
      { ...NEW_LEAD, status: 'contacted' },
      2 * AGE_PENALTY_DELAY_MS,
    ),
    20,
  );
});

test('the points in the reasons add up to the score', () => {
  const leadArbitrary = fc.record({
    status: fc.constantFrom(...LEAD_STATUSES),
    urgency: fc.constantFrom(...Object.keys(URGENCY_LABELS)),
    stormDamage: fc.boolean(),
    insuranceClaim: fc.boolean(),
    phone: fc.constantFrom(null, '+15125550142'),
    email: fc.constantFrom(null, 'ines@example.com'),
    footprintSqft: fc.constantFrom(null, 2000),
    createdAt: fc.constant(CREATED_AT),
  });
  fc.assert(
    fc.property(
      leadArbitrary,
      fc.nat(2 * AGE_PENALTY_DELAY_MS),
      (lead, ageMs) => {
        const { score, scoreReasons } = scoreLead(
          lead,
          addMilliseconds(CREATED_AT, ageMs),
        );
        const points = scoreReasons.map(reason =>
          Number(reason.split(' ').at(-1).replace('−', '-')),
        );
        assert.equal(
          points.reduce((sum, value) => sum + value),
          score,
        );
      },
    ),
    SEEDED,
  );
});

for (const [currentStatus, targetStatus, expectedStatus] of [
  ['new', 'contacted', 'contacted'],
  ['new', 'quoted', 'quoted'],
  ['quoted', 'scheduled', 'quoted'],
  ['won', 'scheduled', 'won'],
  ['lost', 'contacted', 'lost'],
  ['lost', 'won', 'won'],
]) {
  test(`an automatic move from ${currentStatus} to ${targetStatus} gives ${expectedStatus}`, () => {
    assert.equal(
      advanceLeadStatus(currentStatus, targetStatus),
      expectedStatus,
    );
  });
}
