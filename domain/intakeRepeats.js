// What a repeated website request changes on its lead.
import isEqual from 'lodash-es/isEqual.js';
import pickBy from 'lodash-es/pickBy.js';
import uniqWith from 'lodash-es/uniqWith.js';
import { buildStatusChanges, projectFields } from './leads.js';
import { truncateText } from './truncateText.js';
import { DAY_MS } from './time.js';

export const REPEAT_WINDOW_MS = DAY_MS;
const URGENCY_RANKS = { planning: 0, soon: 1, emergency: 2 };
// Every device stores the lead, so it holds a digest. The timeline holds each request whole.
const MAX_LEAD_ANSWER_COUNT = 40;
const MAX_LEAD_ANSWER_LENGTH = 500;

export const summarizeAnswers = answers =>
  uniqWith(
    answers.map(({ label, value }) => ({
      label,
      value: truncateText(value, MAX_LEAD_ANSWER_LENGTH),
    })),
    isEqual,
  ).slice(0, MAX_LEAD_ANSWER_COUNT);

const improvesField = (lead, field, value) =>
  field === 'urgency'
    ? URGENCY_RANKS[value] > URGENCY_RANKS[lead.urgency]
    : field in projectFields &&
      lead[field] === projectFields[field].getDefault();

/** Raises urgency, fills blank project fields and reopens a lost lead. Contact details never change. */
export const buildRepeatChanges = (lead, { fields, otherAnswers }, now) => {
  const hasNewMessage =
    lead.issue && fields.issue && fields.issue !== lead.issue;
  return {
    ...pickBy(fields, (value, field) => improvesField(lead, field, value)),
    ...(lead.status === 'lost' && buildStatusChanges(lead, { status: 'new' })),
    otherAnswers: summarizeAnswers([
      ...lead.otherAnswers,
      ...(hasNewMessage ? [{ label: 'Wrote again', value: fields.issue }] : []),
      ...otherAnswers,
    ]),
    readAt: null,
    repeatedAt: now,
  };
};
