// A follow-up is a dated reminder on a lead, quote or job.
import { object } from 'yup';
import {
  dateField,
  enumField,
  idField,
  instantField,
  textField,
} from './fields.js';
import { timeField, toDayRange } from './scheduleTimes.js';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  toInstant,
  toLocalDate,
} from './time.js';

const MORNING_TIME = '09:00';

export const CALL_OUTCOME_LABELS = {
  talked: 'Talked to them',
  voicemail: 'Left a voicemail',
  no_answer: 'No answer',
};
export const FOLLOW_UP_SORT_KEYS = ['dueAt', 'id'];

/** A completed follow-up keeps its lead out of "Call next" for this long. */
export const CALL_COOLDOWN_MS = 2 * DAY_MS;

const detailFields = {
  note: textField('Note', { maxLength: 500, defaultValue: '' }),
  assigneeId: idField('Assignee', { required: true }),
};

export const followUpParentSchema = object({
  leadId: idField('Lead').test(
    'hasParent',
    'A follow-up needs a lead, a quote or a job.',
    (leadId, { parent }) => Boolean(leadId || parent.quoteId || parent.jobId),
  ),
  quoteId: idField('Quote'),
  jobId: idField('Job'),
});

export const followUpSchema = object({
  ...detailFields,
  dueAt: instantField('Due time', { required: true }),
});

export const followUpFormSchema = object({
  ...detailFields,
  date: dateField('Date', { required: true }),
  time: timeField('Time'),
});

export const followUpCompletionSchema = object({
  outcome: enumField('Outcome', Object.keys(CALL_OUTCOME_LABELS)),
  at: instantField('Time'),
});

export const getMorningAfter = (now, dayCount, timeZone) =>
  toInstant(
    addDays(toLocalDate(now, timeZone), dayCount),
    MORNING_TIME,
    timeZone,
  );

/** Returns `[{ label, dueAt }]`, for a new follow-up and for a snooze. */
export const listFollowUpPresets = (now, timeZone) => [
  { label: 'In an hour', dueAt: addMilliseconds(now, HOUR_MS) },
  { label: 'Tomorrow', dueAt: getMorningAfter(now, 1, timeZone) },
  { label: 'In 3 days', dueAt: getMorningAfter(now, 3, timeZone) },
  { label: 'In a week', dueAt: getMorningAfter(now, 7, timeZone) },
];

/** Returns a function that maps an open follow-up to 'overdue' (before today), 'today' or 'later'. */
export const createDueClassifier = (now, timeZone) => {
  const today = toLocalDate(now, timeZone);
  const { startAt, endAt } = toDayRange(today, today, timeZone);
  return ({ dueAt }) => {
    if (dueAt < startAt) {
      return 'overdue';
    }
    return dueAt < endAt ? 'today' : 'later';
  };
};

/** Returns the app link of the record that a follow-up is about. */
export const getFollowUpParentPath = ({ jobId, quoteId, leadId }) => {
  if (jobId) {
    return `/jobs/${jobId}`;
  }
  return quoteId ? `/quotes/${quoteId}` : `/leads/${leadId}`;
};
