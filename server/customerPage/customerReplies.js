// Saves what a customer sends from the reply form of their page.
import { randomUUID } from 'node:crypto';
import { v5 as uuidV5 } from 'uuid';
import { messageSchema } from '../../domain/messages.js';
import { HOUR_MS } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { createRecordOnce } from '../access/records.js';
import { runInTransaction } from '../database/database.js';
import { consumeRateLimit } from '../limits/rateLimit.js';
import { postCustomerMessage } from '../messages/customerMessages.js';
import messageCollection from '../messages/messageCollection.js';
import { savePhoto } from '../photos/photoStore.js';

const MAX_REPLIES_PER_HOUR = 40;

// Browsers count a line break as one character and submit it as two.
export const readReplyText = fields =>
  String(fields.body ?? '').replaceAll('\r\n', '\n');

// A double tap repeats the id. Reusing the form for other content, after Back, does not.
const deriveMessageId = (thread, formId, body, photos) =>
  uuidV5(
    Buffer.concat([
      Buffer.from(JSON.stringify([thread.id, formId, body])),
      ...photos.map(photo => photo.thumbnail),
    ]),
    uuidV5.URL,
  );

/** Takes the result of readPhotoForm. Nothing is saved when any part of it is refused. */
export const saveCustomerReply = async (
  linkContext,
  thread,
  { fields, photos, photoError },
) => {
  if (photoError) {
    throw photoError;
  }
  const { body, photoIds } = validateInput(messageSchema, {
    body: readReplyText(fields),
    photoIds: photos.map(() => randomUUID()),
  });
  await consumeRateLimit(linkContext, {
    key: `customerReplies:${thread.companyId}:${thread.id}`,
    limit: MAX_REPLIES_PER_HOUR,
    windowMs: HOUR_MS,
    message: 'That’s a lot of messages for one hour. Try again a little later.',
  });
  const formId = fields.formId ?? randomUUID();
  const id = deriveMessageId(thread, formId, body, photos);
  await runInTransaction(linkContext, context =>
    createRecordOnce(context, messageCollection, { id }, async () => {
      for (const [index, photo] of photos.entries()) {
        await savePhoto(context, photo, {
          id: photoIds[index],
          leadId: thread.leadId,
          customerId: thread.customerId,
          purpose: 'message',
        });
      }
      await postCustomerMessage(context, thread, { id, body, photoIds });
    }),
  );
};
