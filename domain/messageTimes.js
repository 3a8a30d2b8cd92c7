// Day and time labels for the inbox and for threads, in the company's time zone.
import { addDays, formatDate, formatInstant, toLocalDate } from './time.js';

const formatRelativeDay = (date, today, sameYearFormat) => {
  if (date === today) {
    return 'Today';
  }
  if (date === addDays(today, -1)) {
    return 'Yesterday';
  }
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatDate(date, sameYearFormat) : formatDate(date);
};

export const formatMessageDay = (instant, now, timeZone) =>
  formatRelativeDay(
    toLocalDate(instant, timeZone),
    toLocalDate(now, timeZone),
    'dddd, MMM D',
  );

/** The time for an instant today, and otherwise the day. */
export const formatThreadTime = (instant, now, timeZone) => {
  const date = toLocalDate(instant, timeZone);
  const today = toLocalDate(now, timeZone);
  return date === today
    ? formatInstant(instant, timeZone, 'h:mm A')
    : formatRelativeDay(date, today, 'MMM D');
};
