// A multi-day install is one appointment per crew member per working day, linked by `installId`.
import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import { v5 as createNameBasedId } from 'uuid';
import { array, object } from 'yup';
import { appointmentDetailFields } from './appointments.js';
import { enumField, idField, integerField } from './fields.js';
import { createWallClockFields, toTimeRange } from './scheduleTimes.js';
import { addDays, toLocalDate } from './time.js';

export const MAX_DAY_COUNT = 30;
export const MAX_CREW_SIZE = 25;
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

export const workWeekField = enumField(
  'Working days',
  Object.keys(WORK_WEEK_LABELS),
  {
    defaultValue: 'mon_fri',
  },
);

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

export const isWorkingDate = (date, workWeek) =>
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
