// Rain delay: moving the remaining days of an install.
import { array, object } from 'yup';
import { isAppointmentOpen, timeRangeFields } from './appointments.js';
import { dateField, idField, instantField } from './fields.js';
import {
  getNextWorkingDate,
  groupByStartDate,
  isWorkingDate,
  listWorkingDates,
  MAX_CREW_SIZE,
  MAX_DAY_COUNT,
  WORK_WEEK_LABELS,
  workWeekField,
} from './installs.js';
import { toLocalTime } from './scheduleTimes.js';
import { addDays, addMilliseconds, toInstant } from './time.js';

const MAX_MOVE_COUNT = MAX_DAY_COUNT * MAX_CREW_SIZE;

export const rainDelayFormSchema = object({
  fromDate: dateField('First day lost', { required: true }),
  resumeDate: dateField('Back to work', { required: true }).test(
    'afterFromDate',
    'Pick a day after the first day lost.',
    (resumeDate, { parent }) => !resumeDate || resumeDate > parent.fromDate,
  ),
  workWeek: workWeekField,
});

export const rainDelaySchema = object({
  at: instantField('Time'),
  moves: array(
    object({
      id: idField('Appointment', { required: true }),
      previousStartAt: instantField('Previous start', { required: true }),
      ...timeRangeFields,
    }).typeError('Each move must be an object.'),
  )
    .typeError('Moves must be a list.')
    .required('There are no days left to move.')
    .min(1, 'There are no days left to move.')
    .max(MAX_MOVE_COUNT, `Move up to ${MAX_MOVE_COUNT} appointments at once.`),
});

/** Suggests losing one day: the first of the install's `dates` on or after `earliestDate`. */
export const suggestRainDelay = (dates, earliestDate) => {
  const workWeek = Object.keys(WORK_WEEK_LABELS).find(candidate =>
    dates.every(date => isWorkingDate(date, candidate)),
  );
  const fromDate = dates.find(date => date >= earliestDate) ?? dates.at(-1);
  return {
    fromDate,
    resumeDate: getNextWorkingDate(fromDate, workWeek),
    workWeek,
  };
};

/**
 * Moves the unfinished days from `fromDate` on to working days from `resumeDate` on. Days keep
 * their order and hours, and a day that is already late enough stays. Returns `[{ date, newDate, appointments }]`.
 */
export const planRainDelay = (
  appointments,
  { fromDate, resumeDate, workWeek },
  timeZone,
) => {
  const remainingDays = groupByStartDate(
    appointments.filter(isAppointmentOpen),
    timeZone,
  ).filter(day => day.date >= fromDate);
  const movedDays = [];
  let earliestDate = resumeDate;
  for (const day of remainingDays) {
    if (day.date >= earliestDate) {
      break;
    }
    const [newDate] = listWorkingDates({
      date: earliestDate,
      dayCount: 1,
      workWeek,
    });
    movedDays.push({ ...day, newDate });
    earliestDate = addDays(newDate, 1);
  }
  return movedDays;
};

/** Converts the result of planRainDelay to the `moves` of a rain delay request. */
export const listDelayMoves = (movedDays, timeZone) =>
  movedDays.flatMap(({ newDate, appointments }) =>
    appointments.map(({ id, assigneeId, startAt, endAt }) => {
      const newStartAt = toInstant(
        newDate,
        toLocalTime(startAt, timeZone),
        timeZone,
      );
      return {
        id,
        assigneeId,
        previousStartAt: startAt,
        startAt: newStartAt,
        endAt: addMilliseconds(newStartAt, new Date(endAt) - new Date(startAt)),
      };
    }),
  );
