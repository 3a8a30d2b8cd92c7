// A multi-day install is one appointment per crew member per working day, linked by `installId`.
import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import { v5 as createNameBasedId } from 'uuid';
import { array, object } from 'yup';
import {
  appointmentDetailFields,
  isAppointmentOpen,
  timeRangeFields,
} from './appointments.js';
import {
  dateField,
  enumField,
  idField,
  instantField,
  integerField,
} from './fields.js';
import {
  createWallClockFields,
  toLocalTime,
  toTimeRange,
} from './scheduleTimes.js';
import { addDays, addMilliseconds, toInstant, toLocalDate } from './time.js';

const MAX_DAY_COUNT = 30;
const MAX_CREW_SIZE = 25;
const MAX_MOVE_COUNT = MAX_DAY_COUNT * MAX_CREW_SIZE;
const SUNDAY = 0;
const SATURDAY = 6;

export const WORK_WEEK_LABELS = {
  mon_fri: 'Mon–Fri',
  mon_sat: 'Mon–Sat',
  every_day: 'Every day',
};
const DAYS_OFF = {
  mon_fri: [SATURDAY, SUNDAY],
  mon_sat: [SUNDAY],
  every_day: [],
};

const workWeekField = enumField('Working days', Object.keys(WORK_WEEK_LABELS), {
  defaultValue: 'mon_fri',
});

export const createInstallSchema = timeZone =>
  object({
    ...createWallClockFields(timeZone),
    dayCount: integerField('Days', {
      min: 1,
      max: MAX_DAY_COUNT,
      required: true,
    }),
    workWeek: workWeekField,
    crewIds: array(idField('Crew member', { required: true }))
      .typeError('Crew must be a list of people.')
      .required('Choose at least one person.')
      .min(1, 'Choose at least one person.')
      .max(MAX_CREW_SIZE, `Book up to ${MAX_CREW_SIZE} people at once.`),
    notes: appointmentDetailFields.notes,
  });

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

const isWorkingDate = (date, workWeek) =>
  !DAYS_OFF[workWeek].includes(new Date(date).getUTCDay());

/** Returns the first `dayCount` working dates on or after `date`. */
export const listWorkingDates = ({ date, dayCount, workWeek }) => {
  const dates = [];
  for (let next = date; dates.length < dayCount; next = addDays(next, 1)) {
    if (isWorkingDate(next, workWeek)) {
      dates.push(next);
    }
  }
  return dates;
};

export const getNextWorkingDate = (date, workWeek) =>
  listWorkingDates({ date: addDays(date, 1), dayCount: 1, workWeek })[0];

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

/** Ids derive from `install.id`, so an offline device and the server produce the same records. */
export const planInstallAppointments = (install, timeZone) =>
  listWorkingDates(install).flatMap(date => {
    const timeRange = toTimeRange({ ...install, date }, timeZone);
    return uniq(install.crewIds).map(assigneeId => ({
      ...timeRange,
      id: createNameBasedId(
        `eavesline://installs/${install.id}/${date}/${assigneeId}`,
        createNameBasedId.URL,
      ),
      installId: install.id,
      jobId: install.jobId,
      type: 'install',
      assigneeId,
      notes: install.notes,
    }));
  });

/** Returns `[{ date, appointments }]` in date order. */
export const groupByStartDate = (appointments, timeZone) =>
  Object.entries(
    groupBy(sortBy(appointments, 'startAt'), ({ startAt }) =>
      toLocalDate(startAt, timeZone),
    ),
  ).map(([date, dayAppointments]) => ({ date, appointments: dayAppointments }));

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
