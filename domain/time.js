// Calendar arithmetic and formatting in a company's time zone, never the device's or the server's.
import moment from 'moment-timezone';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the IANA spelling of `name`, or null when it is not a time zone. */
export const findTimeZone = name =>
  moment.tz.names().find(zone => zone.toLowerCase() === name.toLowerCase()) ??
  null;

export const toZonedMoment = (instant, timeZone) =>
  moment.tz(new Date(instant), timeZone);

export const toLocalDate = (instant, timeZone) =>
  toZonedMoment(instant, timeZone).format(DATE_FORMAT);

/** Converts a `YYYY-MM-DD` date and an `HH:mm` wall-clock time to an ISO instant. */
export const toInstant = (date, time, timeZone) =>
  moment
    .tz(`${date} ${time}`, `${DATE_FORMAT} HH:mm`, true, timeZone)
    .toISOString();

export const addDays = (date, dayCount) =>
  moment.utc(date, DATE_FORMAT, true).add(dayCount, 'days').format(DATE_FORMAT);

export const addMilliseconds = (instant, durationMs) =>
  new Date(new Date(instant).getTime() + durationMs).toISOString();

/** Limits a device-reported instant to `now`, because device clocks can run ahead. */
export const clampToPast = (instant, now) =>
  instant && instant < now ? instant : now;

export const formatDate = (date, format = 'MMM D, YYYY') =>
  moment.utc(date, DATE_FORMAT, true).format(format);

export const formatInstant = (
  instant,
  timeZone,
  format = 'ddd, MMM D, h:mm A',
) => toZonedMoment(instant, timeZone).format(format);

/** Formats the time elapsed since `instant` as `now`, `12m`, `3h`, `2d` or `1y`. */
export const formatAge = (instant, now) => {
  const age = moment.duration(new Date(now) - new Date(instant));
  const units = [
    [age.asYears(), 'y'],
    [age.asDays(), 'd'],
    [age.asHours(), 'h'],
    [age.asMinutes(), 'm'],
  ];
  const largestUnit = units.find(([amount]) => amount >= 1);
  return largestUnit ? `${Math.floor(largestUnit[0])}${largestUnit[1]}` : 'now';
};
