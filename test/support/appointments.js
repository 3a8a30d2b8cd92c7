import { toTimeRange } from '../../domain/scheduleTimes.js';
import { addDays, toLocalDate } from '../../domain/time.js';
import { createLead } from './leads.js';

const TIME_ZONE = 'America/Chicago';

/** Returns the date `dayOffset` days from today, in the test company's time zone. */
export const getRelativeDate = dayOffset =>
  addDays(toLocalDate(new Date(), TIME_ZONE), dayOffset);

/** Returns `{ startAt, endAt }` for two `HH:mm` times on `date`, by default tomorrow. */
export const buildTimeRange = (startTime, endTime, date = getRelativeDate(1)) =>
  toTimeRange({ date, startTime, endTime }, TIME_ZONE);

/** Returns a request body for tomorrow at 10:00, creating a lead unless `overrides` names a parent. */
export const buildAppointment = async (account, overrides = {}) => {
  const hasParent = overrides.leadId || overrides.customerId || overrides.jobId;
  return {
    leadId: hasParent ? undefined : (await createLead(account)).id,
    type: 'inspection',
    assigneeId: account.user.id,
    ...buildTimeRange('10:00', '11:00'),
    ...overrides,
  };
};

export const createAppointment = async (account, overrides) =>
  account.api.post('/appointments', await buildAppointment(account, overrides));

/** Resolves to `{ id, appointments }`: by default three days from tomorrow, 07:00 to 17:00. */
export const bookInstall = (account, jobId, overrides) =>
  account.api.post(`/jobs/${jobId}/installs`, {
    date: getRelativeDate(1),
    dayCount: 3,
    workWeek: 'every_day',
    startTime: '07:00',
    endTime: '17:00',
    crewIds: [account.user.id],
    ...overrides,
  });

/** Returns a function that yields dates ten days apart, so tests that share a company never overlap. */
export const createDateSequence = () => {
  let dayOffset = 0;
  return () => {
    dayOffset += 10;
    return getRelativeDate(dayOffset);
  };
};
