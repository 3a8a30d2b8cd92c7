import assert from 'node:assert/strict';
import { test } from 'node:test';
import keyBy from 'lodash-es/keyBy.js';
import range from 'lodash-es/range.js';
import {
  createDueClassifier,
  listFollowUpPresets,
} from '../../domain/followUps.js';
import { listCallSuggestions } from '../../domain/followUpSuggestions.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';

const TIME_ZONE = 'America/Chicago';
// 20:00 on Saturday, March 13 in Chicago, the evening before clocks change.
const NOW = '2027-03-14T02:00:00.000Z';

const subtractDays = dayCount => addMilliseconds(NOW, -dayCount * DAY_MS);

const buildLead = overrides => ({
  id: 'lead',
  status: 'new',
  score: 75,
  phone: '+15125550142',
  assigneeId: null,
  ...overrides,
});
const buildQuote = overrides => ({
  leadId: 'lead',
  number: 'Q-0007',
  status: 'sent',
  sentAt: subtractDays(3),
  validUntil: '2027-04-10',
  ...overrides,
});

const listReasons = ({ leads, quotes = [], followUps = [] }) =>
  listCallSuggestions({
    leadsById: keyBy(leads, 'id'),
    quotes,
    followUps,
    userId: 'dana',
    now: NOW,
    timeZone: TIME_ZONE,
  }).map(suggestion => suggestion.reason);

test('Tomorrow is 09:00 on the company’s next day', () => {
  const preset = listFollowUpPresets(NOW, TIME_ZONE).find(
    ({ label }) => label === 'Tomorrow',
  );
  assert.equal(preset.dueAt, '2027-03-14T14:00:00.000Z');
});

for (const [dueAt, expected] of [
  ['2027-03-13T05:59:00.000Z', 'overdue'],
  ['2027-03-13T06:00:00.000Z', 'today'],
  ['2027-03-14T05:59:00.000Z', 'today'],
  ['2027-03-14T06:00:00.000Z', 'later'],
]) {
  test(`a follow-up due at ${dueAt} is classified as ${expected}`, () => {
    assert.equal(createDueClassifier(NOW, TIME_ZONE)({ dueAt }), expected);
  });
}

test('Call next lists an uncontacted high score', () => {
  assert.deepEqual(listReasons({ leads: [buildLead()] }), [
    'Score 75, not contacted yet',
  ]);
});

for (const [description, overrides] of [
  ['a low score', { score: 45 }],
  ['a contacted lead', { status: 'contacted' }],
  ['a lead with no phone', { phone: null }],
  ['a colleague’s lead', { assigneeId: 'luis' }],
]) {
  test(`Call next omits ${description}`, () => {
    assert.deepEqual(listReasons({ leads: [buildLead(overrides)] }), []);
  });
}

for (const [description, overrides, expected] of [
  ['sent three days ago', {}, ['Quote Q-0007 unanswered for 3 days']],
  ['sent under three days ago', { sentAt: subtractDays(2.9) }, []],
  [
    'on its last day',
    { validUntil: '2027-03-13' },
    ['Quote Q-0007 expires today'],
  ],
  ['past its last day', { validUntil: '2027-03-12' }, []],
  ['that was declined', { status: 'declined' }, []],
]) {
  test(`Call next ${expected.length > 0 ? 'lists' : 'omits'} a quote ${description}`, () => {
    const leads = [buildLead({ status: 'quoted' })];
    assert.deepEqual(
      listReasons({ leads, quotes: [buildQuote(overrides)] }),
      expected,
    );
  });
}

for (const [title, completedAt, expectedCount] of [
  ['an open follow-up keeps a lead out of Call next', null, 0],
  ['a call yesterday keeps a lead out of Call next', subtractDays(1), 0],
  ['a lead returns to Call next two days after a call', subtractDays(2), 1],
]) {
  test(title, () => {
    const followUps = [{ leadId: 'lead', completedAt }];
    assert.equal(
      listReasons({ leads: [buildLead()], followUps }).length,
      expectedCount,
    );
  });
}

test('forty storm leads do not push a quote out of Call next', () => {
  const stormLeads = range(40).map(index =>
    buildLead({ id: `storm-${index}` }),
  );
  const reasons = listReasons({
    leads: [...stormLeads, buildLead({ status: 'quoted' })],
    quotes: [buildQuote()],
  });
  assert.equal(reasons.length, 5);
  assert.equal(reasons[1], 'Quote Q-0007 unanswered for 3 days');
});
