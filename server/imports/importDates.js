// Reads the dates of a contact sheet.
import memoize from 'lodash-es/memoize.js';
import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';

const NUMERIC_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-]\d{2}/;
// The date, then optionally a time and a zone. A zone abbreviation such as CST is ignored.
const DATE_TIME_PATTERN =
  /^(.+?)(?:(?: at |[ T])(\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?)(?:\.\d+)? ?(?:(?:GMT|UTC)?([+-]\d\d(?::?\d\d)?)|(Z|UTC|GMT)|[a-z]{1,3}t)?)?$/i;
// A spreadsheet cell that has lost its date format shows a count of days.
const SERIAL_DATE_PATTERN = /^[2-5]\d{4}(\.\d+)?$/;
const SERIAL_DATE_EPOCH_MS = Date.parse('1899-12-30');
// Exports write an unknown date as 0001-01-01, 12/30/1899 or 12/31/9999.
const MIN_YEAR = 1950;
const MAX_YEAR = 2999;
const DAY_AND_MONTH_FORMATS = { monthFirst: 'MM DD', dayFirst: 'DD MM' };

/** A shape has '0' for each digit and 'a' for each word. Looking it up is faster than trying every format. */
const getFormat = (shape, dateOrder) =>
  ({
    '00 00 0000': `${DAY_AND_MONTH_FORMATS[dateOrder]} YYYY`,
    '00 00 00': `${DAY_AND_MONTH_FORMATS[dateOrder]} YY`,
    '0000 00 00': 'YYYY MM DD',
    '00000000': 'YYYYMMDD',
    'a 00 0000': ['MMM DD YYYY', 'MMMM DD YYYY'],
    '00 a 0000': ['DD MMM YYYY', 'DD MMMM YYYY'],
    '00 a 00': 'DD MMM YY',
  })[shape];

/** Returns `{ dateOrder, ambiguousDate }`. `dateOrder` is null when the values do not settle it. */
export const inferDateOrder = values => {
  const dates = values
    .map(value => NUMERIC_DATE_PATTERN.exec(value))
    .filter(Boolean);
  const hasDayFirst = dates.some(([, first]) => Number(first) > 12);
  const hasMonthFirst = dates.some(([, , second]) => Number(second) > 12);
  if (hasDayFirst !== hasMonthFirst) {
    return {
      dateOrder: hasDayFirst ? 'dayFirst' : 'monthFirst',
      ambiguousDate: null,
    };
  }
  const ambiguousDate =
    dates.find(([, first, second]) => Number(first) !== Number(second))
      ?.input ?? null;
  return { dateOrder: ambiguousDate ? null : 'monthFirst', ambiguousDate };
};

const simplifyDate = text =>
  text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s/.,-]+/g, ' ')
    .replace(/\b\d\b/g, '0$&')
    .trim();

const describeShape = text => text.replace(/[a-z]+/gi, 'a').replace(/\d/g, '0');

const parseWrittenDate = (text, dateOrder) => {
  const simplifiedText = simplifyDate(text);
  const format = getFormat(describeShape(simplifiedText), dateOrder);
  return format ? moment.utc(simplifiedText, format, true) : moment.invalid();
};

/** Returns the date's timestamp as if it were in UTC, or null. */
const parseDay = (text, dateOrder) => {
  const date = SERIAL_DATE_PATTERN.test(text)
    ? moment.utc(SERIAL_DATE_EPOCH_MS + Math.round(Number(text) * DAY_MS))
    : parseWrittenDate(text, dateOrder);
  return date.isValid() && date.year() >= MIN_YEAR && date.year() <= MAX_YEAR
    ? date.valueOf()
    : null;
};

/** Returns the milliseconds since midnight, or null. */
const parseTimeOfDay = text => {
  const time = moment.utc(`1970 ${text}`, 'YYYY h:m:s a');
  return time.isValid() ? time.valueOf() : null;
};

const parseOffsetMinutes = text => moment.utc().utcOffset(text).utcOffset();

/** Returns `parseDate(text)`, which yields an ISO instant or null. A date without a zone is in `timeZone`. */
export const createDateParser = (dateOrder, timeZone) => {
  // The parts repeat far more often than whole timestamps do, and parsing one takes as long as the rest of a row.
  const getDay = memoize(text => parseDay(text, dateOrder));
  const getTimeOfDay = memoize(parseTimeOfDay);
  const getOffsetMinutes = memoize(parseOffsetMinutes);
  const zone = moment.tz.zone(timeZone);
  return text => {
    const [, dateText, timeText = '0:00', offset, utcName] =
      DATE_TIME_PATTERN.exec(text.slice(0, 64).replace(/\s+/g, ' '));
    const day = getDay(dateText);
    const timeOfDay = getTimeOfDay(timeText);
    if (day === null || timeOfDay === null) {
      return null;
    }
    const wallClockTime = day + timeOfDay;
    const offsetText = utcName ? 'Z' : offset;
    // A zone's offsets are positive west of UTC.
    const offsetMinutes = offsetText
      ? getOffsetMinutes(offsetText)
      : -zone.parse(wallClockTime);
    return new Date(wallClockTime - offsetMinutes * MINUTE_MS).toISOString();
  };
};
