// The state and actions of a thread's composer.
import { useEffect } from 'react';
import { MAX_MESSAGE_PHOTOS } from '../../domain/messages';
import { showToast } from '../services/feedback';
import { isDraftBlank } from '../services/messageDrafts';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useMessageDraft } from './useMessageDraft';
import { usePhotoPicker } from './usePhotoPicker';
import { useChooseQuickReply } from './useQuickReplies';
import { useSendMessage } from './useSendMessage';
import { useTextCustomer } from './useTextCustomer';

export const useComposer = thread => {
  const { messageDrafts } = useAccount();
  const draft = useMessageDraft(thread.id);
  const { pickPhotos, discardPhotos } = usePhotoPicker();
  const chooseQuickReply = useChooseQuickReply();
  const sendMessage = useSendMessage();
  const [offerText] = useAction(useTextCustomer());
  const updateDraft = changes => messageDrafts.updateDraft(thread.id, changes);

  // The next visit to the thread starts on Customer, unless there is a note to finish.
  useEffect(
    () => () => {
      if (isDraftBlank(messageDrafts.getDraft(thread.id))) {
        messageDrafts.removeDraft(thread.id);
      }
    },
    [messageDrafts, thread.id],
  );

  const [addPhotos] = useAction(async () => {
    const limit = MAX_MESSAGE_PHOTOS - draft.photos.length;
    if (limit === 0) {
      showToast(`A message can have up to ${MAX_MESSAGE_PHOTOS} photos.`);
      return;
    }
    const pickedPhotos = await pickPhotos({ limit });
    // Read again, because the draft can change while the photos are being shrunk.
    const { photos } = messageDrafts.getDraft(thread.id);
    updateDraft({ photos: [...photos, ...pickedPhotos] });
  });

  const [removePhoto] = useAction(photo => {
    updateDraft({ photos: draft.photos.filter(({ id }) => id !== photo.id) });
    return discardPhotos([photo]);
  });

  const [addQuickReply] = useAction(async () => {
    const text = await chooseQuickReply(thread);
    if (text) {
      updateDraft({ body: `${draft.body}\n${text}`.trim() });
    }
  });

  const [sendDraft] = useAction(async () => {
    await sendMessage(thread, draft);
    updateDraft({ body: '', photos: [] });
    if (!draft.internal && !thread.email) {
      offerText(thread, { body: draft.body.trim() });
    }
  });

  return {
    draft,
    updateDraft,
    addPhotos,
    removePhoto,
    addQuickReply,
    sendDraft,
  };
};
