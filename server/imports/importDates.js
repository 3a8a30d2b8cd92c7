// Reads the dates of a contact sheet.
import moment from 'moment-timezone';

const NUMERIC_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-]\d{2}/;
// The date, then optionally a time and a zone. A zone abbreviation such as CST is ignored.
const DATE_TIME_PATTERN =
  /^(.+?)(?:(?: at |[ T])(\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?)(?:\.\d+)? ?(?:(?:GMT|UTC)?([+-]\d\d(?::?\d\d)?)|(Z|UTC|GMT)|[a-z]{1,3}t)?)?$/i;
// Exports write an unknown date as 0001-01-01 or 12/30/1899.
const MIN_YEAR = 1950;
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

/** Returns `parseDate(text)`, which yields an ISO instant or null. A date without a zone is in `timeZone`. */
export const createDateParser = (dateOrder, timeZone) => text => {
  const [, dateText, timeText = '0:00', offset, utcName] =
    DATE_TIME_PATTERN.exec(text.slice(0, 64).replace(/\s+/g, ' '));
  const simplifiedText = simplifyDate(dateText);
  const format = getFormat(describeShape(simplifiedText), dateOrder);
  if (!format) {
    return null;
  }
  const date = moment.utc(simplifiedText, format, true);
  const time = moment.utc(timeText, 'h:m:s a');
  if (!date.isValid() || !time.isValid() || date.year() < MIN_YEAR) {
    return null;
  }
  const zoneSuffix = utcName ? 'Z' : (offset ?? '');
  return moment
    .tz(
      `${date.format('YYYY-MM-DD')}T${time.format('HH:mm:ss')}${zoneSuffix}`,
      timeZone,
    )
    .toISOString();
};
