// Queues a message, after the uploads of its photos.
import { messageSchema } from '../../domain/messages';
import { validateInput } from '../../domain/validation';
import { createId } from '../utils/createId';
import { usePhotoPicker } from './usePhotoPicker';
import { useSubmitWrite } from './useWrites';

/** Returns `sendMessage(thread, { body, photos?, internal? })`, which resolves once it is stored. */
export const useSendMessage = () => {
  const submitWrite = useSubmitWrite();
  const { queuePhotos } = usePhotoPicker();

  return async ({ id, leadId, customerId }, { photos = [], ...content }) => {
    const fields = validateInput(messageSchema, {
      ...content,
      photoIds: photos.map(photo => photo.id),
    });
    await queuePhotos(photos, {
      ...(leadId ? { leadId } : { customerId }),
      purpose: 'message',
    });
    await submitWrite('message.send', {
      ...fields,
      id: createId(),
      threadId: id,
    });
  };
};
