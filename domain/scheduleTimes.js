// Converts between the wall-clock fields of a form and the instants that are stored.
import moment from 'moment';
import { object } from 'yup';
import {
  appointmentDetailFields,
  findDurationError,
  MAX_DURATION_MS,
} from './appointments.js';
import { createField, dateField, ParseFailure } from './fields.js';
import {
  addDays,
  formatInstant,
  toInstant,
  toLocalDate,
  toZonedMoment,
} from './time.js';

const TIME_FORMAT = 'HH:mm';
const DEFAULT_START_HOUR = 9;
const LAST_SUGGESTED_HOUR = 22;

const parseTime = time => moment.utc(time, TIME_FORMAT, true);

export const timeField = label =>
  createField(label, { required: true }, text =>
    parseTime(text).isValid()
      ? text
      : new ParseFailure(`${label} must be a time like 07:30.`),
  );

export const toLocalTime = (instant, timeZone) =>
  formatInstant(instant, timeZone, TIME_FORMAT);

/** Wraps around midnight. */
export const addMinutesToTime = (time, minuteCount) =>
  parseTime(time).add(minuteCount, 'minutes').format(TIME_FORMAT);

export const countMinutesBetween = (startTime, endTime) =>
  parseTime(endTime).diff(parseTime(startTime), 'minutes');

export const toTimeOfMinute = minuteOfDay =>
  addMinutesToTime('00:00', minuteOfDay);

/** An `endTime` before `startTime` means the next day, provided that the duration is then valid. */
export const toTimeRange = ({ date, startTime, endTime }, timeZone) => {
  const startAt = toInstant(date, startTime, timeZone);
  const nextDayEndAt = toInstant(addDays(date, 1), endTime, timeZone);
  const endsNextDay =
    new Date(nextDayEndAt) - new Date(startAt) <= MAX_DURATION_MS;
  return {
    startAt,
    endAt: endsNextDay ? nextDayEndAt : toInstant(date, endTime, timeZone),
  };
};

export const toWallClockFields = ({ startAt, endAt }, timeZone) => ({
  date: toLocalDate(startAt, timeZone),
  startTime: toLocalTime(startAt, timeZone),
  endTime: toLocalTime(endAt, timeZone),
});

/** Returns the range from the start of `firstDate` to the end of `lastDate`. */
export const toDayRange = (firstDate, lastDate, timeZone) => ({
  startAt: toInstant(firstDate, '00:00', timeZone),
  endAt: toInstant(addDays(lastDate, 1), '00:00', timeZone),
});

/** Returns the next full hour when `date` is today, and 9 AM on other days. */
export const suggestStartTime = (date, now, timeZone) => {
  const hour =
    date === toLocalDate(now, timeZone)
      ? Math.min(toZonedMoment(now, timeZone).hour() + 1, LAST_SUGGESTED_HOUR)
      : DEFAULT_START_HOUR;
  return toTimeOfMinute(hour * 60);
};

export const createWallClockFields = timeZone => ({
  date: dateField('Date', { required: true }),
  startTime: timeField('Start'),
  endTime: timeField('End').test(
    'duration',
    (endTime, { parent, createError }) => {
      const areFieldsValid = [parent.date, parent.startTime, endTime].every(
        value => typeof value === 'string',
      );
      const message =
        areFieldsValid && findDurationError(toTimeRange(parent, timeZone));
      return !message || createError({ message });
    },
  ),
});

export const createAppointmentFormSchema = timeZone =>
  object({ ...appointmentDetailFields, ...createWallClockFields(timeZone) });
