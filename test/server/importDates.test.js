import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { createDateParser } from '../../server/imports/importDates.js';
import { planFile } from '../support/importPlans.js';

test('dates that can be read two ways are reported', async () => {
  const plan = await planFile('Name,Phone,Date\nAnn Lee,5125550101,03/04/2026');
  assert.equal(plan.ambiguousDate, '03/04/2026');
});

test('every common spelling of a date gives that date', () => {
  const parseDate = createDateParser('monthFirst', 'UTC');
  const formats = [
    'M/D/YYYY',
    'MM/DD/YY',
    'MM-DD-YYYY',
    'M.D.YYYY',
    'YYYY-MM-DD',
    'YYYY/MM/DD',
    'MMM D, YYYY',
    'MMMM Do, YYYY',
    'DD-MMM-YY',
    'D MMMM YYYY',
    'dddd, MMMM DD, YYYY',
    'MM/DD/YYYY hh:mm A',
    'M/D/YY H:mm',
    'YYYY-MM-DD HH:mm:ss [UTC]',
    'YYYY-MM-DD HH:mm:ss ZZ',
    'YYYY-MM-DDTHH:mm:ss.SSS[Z]',
    'M/D/YYYY h:mm:ss A [CST]',
    'MMMM D, YYYY [at] h:mma',
  ];
  fc.assert(
    fc.property(
      fc.nat(9000),
      fc.constantFrom(...formats),
      (dayOffset, format) => {
        const date = moment.utc('2001-01-01').add(dayOffset, 'days');
        assert.equal(parseDate(date.format(format)), date.toISOString());
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

for (const [text, expectedInstant] of [
  ['3/15/24 4:30pm', '2024-03-15T21:30:00.000Z'],
  ['2024-03-05 12:10:00 -0800', '2024-03-05T20:10:00.000Z'],
  ['46095', '2026-03-14T05:00:00.000Z'],
  ['46095.75', '2026-03-14T23:00:00.000Z'],
  ['0001-01-01', null],
  ['12/31/9999 23:59:59', null],
  ['2/30/2024', null],
]) {
  test(`the date ${text} in Chicago reads as ${expectedInstant}`, () => {
    assert.equal(
      createDateParser('monthFirst', 'America/Chicago')(text),
      expectedInstant,
    );
  });
}

test('a local time gets its zone’s offset, also around a clock change', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('America/Chicago', 'America/St_Johns', 'Pacific/Guam'),
      fc.constantFrom('2024-03-10', '2024-11-03', '2019-07-04'),
      fc.nat(24 * 60 - 1),
      (timeZone, day, minutes) => {
        const text = moment
          .utc(day)
          .add(minutes, 'minutes')
          .format('YYYY-MM-DD HH:mm');
        assert.equal(
          createDateParser('monthFirst', timeZone)(text),
          moment.tz(text, timeZone).toISOString(),
        );
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});
