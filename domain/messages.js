// Rules for threads and messages. A thread's id is its lead's id, or its customer's when there is
// no lead, so every device derives the same thread without asking the server.
import partition from 'lodash-es/partition.js';
import sortBy from 'lodash-es/sortBy.js';
import takeRightWhile from 'lodash-es/takeRightWhile.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { array, object } from 'yup';
import { booleanField, idField, textField } from './fields.js';
import { matchesSearchTerms, parseSearchTerms } from './search.js';
import { truncateText } from './truncateText.js';

/** How many of a thread's newest messages the change feed puts on a device. */
export const RECENT_MESSAGE_COUNT = 20;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGE_PHOTOS = 5;
export const THREAD_SORT_KEYS = ['lastMessageAt', 'id'];
const MAX_PREVIEW_LENGTH = 140;

export const MAIL_FAILURE_MESSAGES = {
  refused: 'The e-mail was refused. Check the address.',
  unreachable: 'The mail server couldn’t be reached.',
  limit_reached: 'Your company reached its hourly e-mail limit.',
  contact_changed: 'The contact details changed before it went out.',
};

export const messageSchema = object({
  body: textField('Message', {
    maxLength: MAX_MESSAGE_LENGTH,
    defaultValue: '',
  }),
  photoIds: array(idField('Photo', { required: true }))
    .typeError('Photos must be a list.')
    .max(
      MAX_MESSAGE_PHOTOS,
      `A message can have up to ${MAX_MESSAGE_PHOTOS} photos.`,
    )
    .default([]),
  internal: booleanField('Team only'),
}).test(
  ({ body, photoIds }, { createError }) =>
    body !== '' ||
    photoIds?.length > 0 ||
    createError({ path: 'body', message: 'Type a message or add a photo.' }),
);

export const getThreadId = ({ leadId, customerId }) => leadId ?? customerId;

export const formatPhotoCount = count =>
  count === 1 ? '1 photo' : `${count} photos`;

/** One line for the inbox and for notifications. It never holds the content of a Team-only note. */
export const buildPreview = ({ internal, body, photoIds }) => {
  if (internal) {
    return 'Team-only note';
  }
  return body
    ? truncateText(body.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH)
    : formatPhotoCount(photoIds.length);
};

/** The text that is sent from a user's own phone. It names the company, because the number does not. */
export const composeHandOffText = ({ companyName, message, url }) => {
  const text = message.includes(companyName)
    ? message
    : `${companyName}: ${message}`.trim();
  return url ? `${text}\n${url}` : text;
};

/** Returns the thread fields that describe `message` as its latest. */
export const summarizeLastMessage = message => ({
  lastMessageAt: message.createdAt,
  lastUserId: message.userId ?? null,
  preview: buildPreview(message),
});

/** `contact` is `{ leadId, customerId, name, phone, email, address }`. */
export const buildEmptyThread = contact => ({
  ...contact,
  id: getThreadId(contact),
  lastMessageAt: null,
  lastSequence: 0,
  lastUserId: null,
  preview: '',
  unreadFor: [],
  unreadCount: 0,
  hasFailedMail: false,
});

/** Mirrors the filters of `GET /threads`. */
export const createThreadPredicate = ({ q, unread }) => {
  const terms = parseSearchTerms(q);
  return thread =>
    thread.lastMessageAt !== null &&
    (!unread || thread.unreadCount > 0) &&
    matchesSearchTerms(thread, terms);
};

/**
 * Returns a thread's messages oldest first, ending with the queued ones, whose `sequence` is null.
 * The first of two copies wins. Messages before a gap are left out, so history never seems complete when it is not.
 */
export const orderThreadMessages = messages => {
  const [queued, saved] = partition(uniqBy(messages, 'id'), { sequence: null });
  const sorted = sortBy(saved, 'sequence');
  const latestRun = takeRightWhile(
    sorted,
    ({ sequence }, index) =>
      index === sorted.length - 1 ||
      sequence + 1 === sorted[index + 1].sequence,
  );
  return [...latestRun, ...queued];
};

/** Whether a saved message is for the customer but has no e-mail sent or on its way. */
export const needsDelivery = message =>
  message.sender === 'user' &&
  !message.internal &&
  (message.deliveryState === 'failed' || message.isMailed === false);

/** "Sent" means that the mail server took it. Returns null when there is nothing to report. */
export const getDeliveryLabel = message => {
  const state = message.syncState ?? message.deliveryState;
  if (state !== 'sent') {
    return state === 'failed' ? 'Failed' : 'Pending';
  }
  if (message.sender === 'customer' || message.internal) {
    return null;
  }
  return message.isMailed ? 'Sent' : 'Sent to their page only';
};
