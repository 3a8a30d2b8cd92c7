import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  listDelayMoves,
  planRainDelay,
  suggestRainDelay,
} from '../../domain/installDelays.js';
import {
  listWorkingDates,
  planInstallAppointments,
  WORK_WEEK_LABELS,
} from '../../domain/installs.js';
import { addDays } from '../../domain/time.js';

const TIME_ZONE = 'America/Chicago';
const THURSDAY = '2027-03-11';
const FRIDAY = '2027-03-12';
const SATURDAY = '2027-03-13';
const MONDAY = '2027-03-15';
const TUESDAY = '2027-03-16';
const LOST_FRIDAY = {
  fromDate: FRIDAY,
  resumeDate: MONDAY,
  workWeek: 'mon_fri',
};

const planInstall = overrides =>
  planInstallAppointments(
    {
      id: 'install',
      date: THURSDAY,
      dayCount: 3,
      workWeek: 'mon_fri',
      startTime: '07:00',
      endTime: '17:00',
      crewIds: ['luis'],
      ...overrides,
    },
    TIME_ZONE,
  ).map(appointment => ({ ...appointment, status: 'scheduled' }));

const listDateChanges = (appointments, delay) =>
  planRainDelay(appointments, delay, TIME_ZONE).map(day => [
    day.date,
    day.newDate,
  ]);

test('a five-day week skips the weekend', () => {
  assert.deepEqual(
    listWorkingDates({ date: THURSDAY, dayCount: 3, workWeek: 'mon_fri' }),
    [THURSDAY, FRIDAY, MONDAY],
  );
});

test('a six-day week skips only Sunday', () => {
  assert.deepEqual(
    listWorkingDates({ date: FRIDAY, dayCount: 3, workWeek: 'mon_sat' }),
    [FRIDAY, SATURDAY, MONDAY],
  );
});

test('an install starts at the same wall-clock time across a clock change', () => {
  assert.deepEqual(
    planInstall({ date: FRIDAY, dayCount: 2 }).map(({ startAt }) => startAt),
    ['2027-03-12T13:00:00.000Z', '2027-03-15T12:00:00.000Z'],
  );
});

test('a person listed twice is booked once a day', () => {
  assert.equal(planInstall({ crewIds: ['luis', 'ana', 'luis'] }).length, 6);
});

test('a rain delay moves the lost day and those after it', () => {
  assert.deepEqual(listDateChanges(planInstall(), LOST_FRIDAY), [
    [FRIDAY, MONDAY],
    [MONDAY, TUESDAY],
  ]);
});

test('a rain delay leaves a completed day', () => {
  const [thursday, friday] = planInstall({ dayCount: 2 });
  const appointments = [{ ...thursday, status: 'completed' }, friday];
  assert.deepEqual(
    listDateChanges(appointments, { ...LOST_FRIDAY, fromDate: THURSDAY }),
    [[FRIDAY, MONDAY]],
  );
});

test('a delayed day keeps its hours across a clock change', () => {
  const [{ startAt, endAt }] = listDelayMoves(
    planRainDelay(planInstall(), LOST_FRIDAY, TIME_ZONE),
    TIME_ZONE,
  );
  assert.deepEqual(
    [startAt, endAt],
    ['2027-03-15T12:00:00.000Z', '2027-03-15T22:00:00.000Z'],
  );
});

test('the suggested delay loses today and resumes on the next working day', () => {
  assert.deepEqual(
    suggestRainDelay([THURSDAY, FRIDAY, MONDAY], FRIDAY),
    LOST_FRIDAY,
  );
});

test('after any rain delay the days are distinct, in order and out of the rain', () => {
  const workWeekArbitrary = fc.constantFrom(...Object.keys(WORK_WEEK_LABELS));
  fc.assert(
    fc.property(
      fc.record({
        date: fc.nat(365).map(offset => addDays('2027-01-01', offset)),
        dayCount: fc.integer({ min: 1, max: 10 }),
        workWeek: workWeekArbitrary,
      }),
      fc.nat(9),
      fc.integer({ min: 1, max: 14 }),
      workWeekArbitrary,
      (install, dayIndex, rainDayCount, workWeek) => {
        const dates = listWorkingDates(install);
        const fromDate = dates[dayIndex % dates.length];
        const resumeDate = addDays(fromDate, rainDayCount);
        const changes = new Map(
          listDateChanges(planInstall(install), {
            fromDate,
            resumeDate,
            workWeek,
          }),
        );
        const newDates = dates.map(date => changes.get(date) ?? date);
        assert.deepEqual(newDates, [...new Set(newDates)].sort());
        assert.ok(
          newDates.every(date => date < fromDate || date >= resumeDate),
        );
      },
    ),
    { seed: 20270311, numRuns: 150 },
  );
});
