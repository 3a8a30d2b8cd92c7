import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findDurationError, findOverlaps } from '../../domain/appointments.js';
import {
  assignLanes,
  distributeOverDays,
  getWeekStart,
  listDayBlocks,
  listFreeSlots,
  listTimelineHours,
  listWeekDays,
} from '../../domain/scheduleLayout.js';
import { toTimeRange, toWallClockFields } from '../../domain/scheduleTimes.js';
import { addDays, addMilliseconds, MINUTE_MS } from '../../domain/time.js';

const TIME_ZONE = 'America/Chicago';
const PROPERTY_OPTIONS = { seed: 20270315, numRuns: 200 };

const buildRange = (startTime, endTime, date = '2027-03-15') =>
  toTimeRange({ date, startTime, endTime }, TIME_ZONE);

const dateArbitrary = fc.nat(730).map(offset => addDays('2027-01-01', offset));
const blocksArbitrary = fc.array(
  fc
    .tuple(fc.nat(80), fc.integer({ min: 2, max: 16 }))
    .map(([startQuarter, quarterCount]) => ({
      startMinute: startQuarter * 15,
      endMinute: (startQuarter + quarterCount) * 15,
    })),
);

test('March 15 at 09:00 in Chicago is 14:00Z', () => {
  assert.equal(
    buildRange('09:00', '10:00').startAt,
    '2027-03-15T14:00:00.000Z',
  );
});

test('an end time after midnight falls on the next day', () => {
  assert.equal(buildRange('23:00', '01:00').endAt, '2027-03-16T06:00:00.000Z');
});

test('an end time just before the start is an error, not a 23-hour visit', () => {
  assert.equal(
    findDurationError(buildRange('10:00', '09:00')),
    'End must be after start.',
  );
});

for (const [minuteCount, expected] of [
  [0, 'End must be after start.'],
  [14, 'Allow at least 15 minutes.'],
  [15, null],
  [720, null],
  [721, 'An appointment can last up to 12 hours.'],
]) {
  test(`a duration of ${minuteCount} minutes is ${expected ? 'refused' : 'accepted'}`, () => {
    const startAt = '2027-03-15T14:00:00.000Z';
    const endAt = addMilliseconds(startAt, minuteCount * MINUTE_MS);
    assert.equal(findDurationError({ startAt, endAt }), expected);
  });
}

test('wall-clock fields survive a round trip in any time zone', () => {
  const timeZoneArbitrary = fc.constantFrom(
    TIME_ZONE,
    'America/Phoenix',
    'America/St_Johns',
    'Pacific/Auckland',
  );
  fc.assert(
    fc.property(dateArbitrary, timeZoneArbitrary, (date, timeZone) => {
      const fields = { date, startTime: '07:30', endTime: '17:00' };
      assert.deepEqual(
        toWallClockFields(toTimeRange(fields, timeZone), timeZone),
        fields,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

for (const [title, overrides, expectedCount] of [
  ['an intersecting appointment overlaps', {}, 1],
  [
    'a back-to-back appointment does not overlap',
    buildRange('09:00', '10:00'),
    0,
  ],
  ['a cancelled appointment does not overlap', { status: 'cancelled' }, 0],
  ['a colleague’s appointment does not overlap', { assigneeId: 'dana' }, 0],
  ['an appointment does not overlap itself', { id: 'candidate' }, 0],
]) {
  test(title, () => {
    const candidate = {
      id: 'candidate',
      assigneeId: 'luis',
      ...buildRange('10:00', '11:00'),
    };
    const existing = {
      id: 'existing',
      assigneeId: 'luis',
      ...buildRange('10:30', '11:30'),
      ...overrides,
    };
    assert.equal(findOverlaps([existing], [candidate]).length, expectedCount);
  });
}

test('the days of a week cover it with no gap, across clock changes', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      const days = listWeekDays(getWeekStart(date), TIME_ZONE);
      assert.ok(days.some(day => day.date === date));
      assert.deepEqual(
        days.slice(1).map(day => day.startAt),
        days.slice(0, -1).map(day => day.endAt),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

const listBlockMinutes = appointment =>
  distributeOverDays([appointment], listWeekDays('2027-03-14', TIME_ZONE))
    .flatMap(day => listDayBlocks(day, TIME_ZONE))
    .map(block => [block.startMinute, block.endMinute]);

test('an overnight appointment is drawn on both days', () => {
  assert.deepEqual(listBlockMinutes(buildRange('23:00', '01:00')), [
    [1380, 1440],
    [0, 60],
  ]);
});

test('a block is drawn at its wall-clock time on the day clocks change', () => {
  assert.deepEqual(
    listBlockMinutes(buildRange('09:00', '10:00', '2027-03-14')),
    [[540, 600]],
  );
});

test('blocks that overlap in time get different lanes of one width', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      const laidOut = assignLanes(blocks);
      assert.equal(laidOut.length, blocks.length);
      laidOut.forEach((block, index) => {
        assert.ok(block.laneIndex < block.laneCount);
        const overlapping = laidOut
          .slice(index + 1)
          .filter(later => later.startMinute < block.endMinute);
        for (const other of overlapping) {
          assert.notEqual(other.laneIndex, block.laneIndex);
          assert.equal(other.laneCount, block.laneCount);
        }
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('the timeline’s hours hold every block', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      const hours = listTimelineHours(blocks, null);
      return blocks.every(
        block =>
          block.startMinute >= hours[0] * 60 &&
          block.endMinute <= (hours.at(-1) + 1) * 60,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a partly booked hour offers its first free minute', () => {
  assert.deepEqual(
    listFreeSlots(
      [8, 9, 10],
      assignLanes([{ startMinute: 480, endMinute: 570 }]),
    ),
    [
      { hour: 9, startMinute: 570 },
      { hour: 10, startMinute: 600 },
    ],
  );
});

test('the empty lane beside a colleague’s all-day install can be booked', () => {
  const blocks = assignLanes([
    { startMinute: 480, endMinute: 960 },
    { startMinute: 540, endMinute: 600 },
  ]);
  assert.deepEqual(listFreeSlots([13], blocks), [
    { hour: 13, startMinute: 780 },
  ]);
});
