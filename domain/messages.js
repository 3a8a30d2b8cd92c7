// Rules for threads and messages. A thread's id is its lead's id, or its customer's when there is
// no lead, so every device derives the same thread without asking the server.
import truncate from 'lodash-es/truncate.js';
import { array, object } from 'yup';
import { booleanField, idField, textField } from './fields.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGE_PHOTOS = 5;
export const THREAD_SORT_KEYS = ['lastMessageAt', 'id'];
const MAX_PREVIEW_LENGTH = 140;

export const MAIL_FAILURE_MESSAGES = {
  refused: 'The e-mail was refused. Check the address.',
  unreachable: 'The mail server couldn’t be reached.',
  limit_reached: 'Your company reached its daily e-mail limit.',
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
    ? truncate(body.replace(/\s+/g, ' '), {
        length: MAX_PREVIEW_LENGTH,
        omission: '…',
      })
    : formatPhotoCount(photoIds.length);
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
