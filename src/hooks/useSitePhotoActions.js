// Adds, changes and deletes site photos through the outbox.
import {
  MAX_SHARED_PHOTO_COUNT,
  MAX_SITE_PHOTO_COUNT,
  SHARED_PHOTO_LIMIT_MESSAGE,
  SITE_PHOTO_LIMIT_MESSAGE,
  suggestPhotoStage,
} from '../../domain/photos';
import { pickChangedFields } from '../../domain/validation';
import { confirmAction } from '../services/feedback';
import { formatCount } from '../utils/formatCount';
import { useAccount } from './useAccount';
import { usePhotoPicker } from './usePhotoPicker';
import { useRecordsWhere } from './useRecords';

const MAX_PICK_COUNT = 100;

/** `sitePhotos` is every photo of the site, from useSitePhotos. */
export const useSitePhotoActions = (leadId, sitePhotos) => {
  const { outbox } = useAccount();
  const { pickPhotos, queuePhotos } = usePhotoPicker();
  const job = useRecordsWhere('jobs', 'leadId', leadId).find(
    ({ status }) => status !== 'cancelled',
  );

  const addPhotos = async ({ source, stage } = {}) => {
    const limit = Math.min(
      MAX_PICK_COUNT,
      MAX_SITE_PHOTO_COUNT - sitePhotos.length,
    );
    if (limit <= 0) {
      throw new Error(SITE_PHOTO_LIMIT_MESSAGE);
    }
    await queuePhotos(await pickPhotos({ source, limit }), {
      leadId,
      purpose: 'site',
      stage: stage ?? suggestPhotoStage(job),
    });
  };

  const updatePhotos = async (photos, fields) => {
    if (fields.isShared) {
      const sharedCount = sitePhotos.filter(photo => photo.isShared).length;
      const addedCount = photos.filter(photo => !photo.isShared).length;
      if (sharedCount + addedCount > MAX_SHARED_PHOTO_COUNT) {
        throw new Error(SHARED_PHOTO_LIMIT_MESSAGE);
      }
    }
    for (const photo of photos) {
      const changes = pickChangedFields(photo, fields);
      if (Object.keys(changes).length > 0) {
        await outbox.submit('photo.update', { id: photo.id, leadId, changes });
      }
    }
  };

  const deletePhoto = async ({ id }) => {
    const unsentEntries = outbox.store
      .getState()
      .entries.filter(entry => entry.recordId === id && entry.state !== 'sent');
    // Sent even for a queued photo, whose upload may have arrived without being acknowledged.
    await outbox.submit('photo.delete', { id, leadId });
    await outbox.removeEntries(unsentEntries);
  };

  /** Resolves to true when the user confirmed. */
  const deletePhotos = async photos => {
    const isConfirmed = await confirmAction({
      title: `Delete ${photos.length === 1 ? 'this photo' : formatCount(photos.length, 'photo')}?`,
      message:
        'This can’t be undone. Quotes that were already sent keep their photos.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      for (const photo of photos) {
        await deletePhoto(photo);
      }
    }
    return isConfirmed;
  };

  return { addPhotos, updatePhotos, deletePhotos };
};
