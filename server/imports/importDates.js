// Reads the dates of a contact sheet.
import moment from 'moment-timezone';

const NUMERIC_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-]\d{2}/;
const TIME_FORMATS = [
  '',
  ' H:mm',
  ' HH:mm',
  ' H:mm:ss',
  ' HH:mm:ss',
  ' h:mm A',
  ' hh:mm A',
  ' h:mm:ss A',
  ' hh:mm:ss A',
  ' h:mmA',
];
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
];

const listFormats = numericFormats =>
  [...numericFormats, ...UNAMBIGUOUS_FORMATS].flatMap(date =>
    TIME_FORMATS.map(time => date + time),
  );

const FORMATS_BY_ORDER = {
  monthFirst: listFormats(['M D YYYY', 'M D YY']),
  dayFirst: listFormats(['D M YYYY', 'D M YY']),
};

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
    .replace(/(^| )0(?=\d( |$))(?!\d( \d+:|$))/g, '$1')
    .replace(/^(\d{4} \d+ )0/, '$1')
    .trim();

/** Returns `parseDate(text)`, which yields an ISO instant or null. A date without a zone is in `timeZone`. */
export const createDateParser = (dateOrder, timeZone) => {
  // A column repeats one format, and trying every format for each row is slow.
  let lastFormat = FORMATS_BY_ORDER[dateOrder][0];

  return text => {
    const isoDate =
      /^\d{4}-?\d\d-?\d\d/.test(text) &&
      moment.tz(text.replace(/ UTC$/, 'Z'), moment.ISO_8601, true, timeZone);
    if (isoDate && isoDate.isValid()) {
      return isoDate.toISOString();
    }
    const simplifiedText = simplifyDate(text.slice(0, 64));
    const format =
      /\d/.test(text) &&
      [lastFormat, ...FORMATS_BY_ORDER[dateOrder]].find(candidate =>
        moment.utc(simplifiedText, candidate, true).isValid(),
      );
    if (!format) {
      return null;
    }
    lastFormat = format;
    return moment.tz(simplifiedText, format, true, timeZone).toISOString();
  };
};
