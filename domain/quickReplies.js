// A company's saved replies, and the placeholders that are filled in when one is used.
import uniqBy from 'lodash-es/uniqBy.js';
import { array, object } from 'yup';
import { textField } from './fields.js';

export const MAX_QUICK_REPLIES = 20;
const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;

export const PLACEHOLDER_LABELS = {
  name: 'The customer’s first name',
  me: 'Your first name',
  company: 'Your company',
  time: 'When you’ll arrive',
  visit: 'Their next visit',
};

export const DEFAULT_QUICK_REPLIES = [
  {
    title: 'On my way',
    body: 'Hi {name}, this is {me} from {company}. I’m on my way and should be there around {time}.',
  },
  {
    title: 'Running late',
    body: 'Hi {name}, I’m running a little late and should be there around {time}. Sorry for the wait.',
  },
  {
    title: 'Got your request',
    body: 'Hi {name}, this is {me} from {company}. Thanks for reaching out. When is a good time to come look at the roof?',
  },
  {
    title: 'Visit reminder',
    body: 'Hi {name}, a reminder that we’ll see you {visit}. Let us know if that no longer works.',
  },
  {
    title: 'Ask for photos',
    body: 'Hi {name}, could you send a few photos of the damage? Please take them from the ground or from inside.',
  },
];

const normalizePlaceholder = name => name.trim().toLowerCase();

export const listPlaceholders = template =>
  [...template.matchAll(PLACEHOLDER_PATTERN)].map(match =>
    normalizePlaceholder(match[1]),
  );

/** `values` must hold every placeholder of `template`. They are inserted as plain text. */
export const fillQuickReply = (template, values) =>
  template.replace(
    PLACEHOLDER_PATTERN,
    (match, name) => values[normalizePlaceholder(name)],
  );

const checkPlaceholders = (body, { createError }) => {
  const unknownName =
    typeof body === 'string'
      ? listPlaceholders(body).find(
          name => !Object.keys(PLACEHOLDER_LABELS).includes(name),
        )
      : undefined;
  return (
    unknownName === undefined ||
    createError({
      message: () =>
        `{${unknownName}} can’t be filled in. Use {name}, {me}, {company}, {time} or {visit}.`,
    })
  );
};

export const quickReplySchema = object({
  title: textField('Name', { required: true, maxLength: 40 }),
  body: textField('Message', { required: true, maxLength: 1000 }).test(
    checkPlaceholders,
  ),
}).typeError('A quick reply needs a name and a message.');

export const messageSettingsSchema = object({
  quickReplies: array(quickReplySchema)
    .typeError('Quick replies must be a list.')
    .required('Quick replies are required.')
    .max(MAX_QUICK_REPLIES, `You can keep up to ${MAX_QUICK_REPLIES} replies.`)
    .test(
      'uniqueTitles',
      'Another quick reply already has that name.',
      replies => uniqBy(replies, 'title').length === (replies?.length ?? 0),
    ),
});
