// Photos and messages from a member who can no longer see their lead. They are stored for the team alone.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { idField } from '../../domain/fields.js';
import { buildPreview, messageSchema } from '../../domain/messages.js';
import { photoDetailsSchema, photoUploadSchema } from '../../domain/photos.js';
import { validateInput, validatePatch } from '../../domain/validation.js';
import { getRecord, lockRecord } from '../access/records.js';
import { whereLeadOrJobOnceVisible } from '../access/visibility.js';
import { hasRow, updateRow } from '../database/rows.js';
import { appendMessage } from '../messages/appendMessage.js';
import { omitMissingPhotos } from '../messages/outboundMessages.js';
import { lockThread } from '../messages/threads.js';
import { markMessageUnread } from '../messages/unreadMessages.js';
import photoCollection from '../photos/photoCollection.js';
import { insertPhoto } from '../photos/photoEdits.js';
import { notifySender } from './forwardingNotifications.js';

const messageTargetSchema = object({
  id: idField('Id', { required: true }),
  threadId: idField('Thread', { required: true }),
});
const forwardedPhotoSchema = photoUploadSchema.shape({
  id: idField('Id', { required: true }),
});
const markupSchema = photoDetailsSchema.omit(['isShared']);

const onceVisibleLeads = {
  table: 'leads',
  fields: ['id'],
  whereVisible: whereLeadOrJobOnceVisible,
};

const ownUnsharedPhotos = {
  ...photoCollection,
  whereVisible: viewer =>
    sql`t.uploaded_by_id = ${viewer.id} AND t.purpose = 'site' AND NOT t.is_shared`,
};

export const forwardPhoto = async (context, processedPhoto, input) => {
  const fields = validateInput(forwardedPhotoSchema, input);
  await lockRecord(context, onceVisibleLeads, fields.leadId);
  if (!(await hasRow(context, 'photos', fields.id))) {
    await insertPhoto(context, processedPhoto, fields);
  }
};

/** Saves the caption, stage and annotations that the user gave a photo of their own. */
export const forwardPhotoMarkup = async (context, photoId, input) => {
  const photo = await lockRecord(context, ownUnsharedPhotos, photoId);
  await updateRow(
    context,
    'photos',
    photo.id,
    validatePatch(markupSchema, photo, input),
  );
};

/** A message for the customer becomes a Team-only note, because its sender no longer speaks for the lead. */
export const forwardMessage = async (context, input) => {
  const { id, threadId } = validateInput(messageTargetSchema, input);
  const lead = await getRecord(context, onceVisibleLeads, threadId);
  const thread = await lockThread(context, { leadId: lead.id });
  if (await hasRow(context, 'messages', id)) {
    return;
  }
  const fields = await omitMissingPhotos(
    context,
    thread,
    validateInput(messageSchema, input),
  );
  const note = await appendMessage(context, thread, {
    id,
    sender: 'user',
    userId: context.user.id,
    internal: true,
    body: fields.internal
      ? fields.body
      : `Written for the customer, but not sent:\n${fields.body}`.trim(),
    photoIds: fields.photoIds,
  });
  await markMessageUnread(context, note);
  if (!fields.internal) {
    await notifySender(context, {
      title: 'Your message went to the team, not the customer',
      body: `A colleague has that customer now. You wrote: ${buildPreview(fields)}`,
      path: '/inbox',
    });
  }
};
