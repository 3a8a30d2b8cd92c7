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
    const payloads = photos
      .map(photo => ({
        id: photo.id,
        leadId,
        changes: pickChangedFields(photo, fields),
      }))
      .filter(({ changes }) => Object.keys(changes).length > 0);
    await Promise.all(
      payloads.map(payload => outbox.submit('photo.update', payload)),
    );
  };

  const listUnsentEntries = () =>
    outbox.store.getState().entries.filter(entry => entry.state !== 'sent');

  const queueDeletions = async photos => {
    const photoIds = new Set(photos.map(photo => photo.id));
    // Sent even for a queued photo, whose upload may have arrived without being acknowledged.
    await Promise.all(
      photos.map(({ id }) => outbox.submit('photo.delete', { id, leadId })),
    );
    const supersededEntries = listUnsentEntries().filter(
      ({ recordId, type }) => photoIds.has(recordId) && type !== 'photo.delete',
    );
    await outbox.removeEntries(supersededEntries);
    outbox.flush();
  };

  /** Resolves to true when the user confirmed. */
  const deletePhotos = async photos => {
    const requiredIds = new Set(
      listUnsentEntries().flatMap(entry => entry.dependencyIds),
    );
    if (photos.some(photo => requiredIds.has(photo.id))) {
      throw new Error(
        'A signed quote that hasn’t been sent yet shows this photo. Delete it once you have signal.',
      );
    }
    const isConfirmed = await confirmAction({
      title: `Delete ${photos.length === 1 ? 'this photo' : formatCount(photos.length, 'photo')}?`,
      message:
        'This can’t be undone. Quotes that were already sent keep their photos.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await queueDeletions(photos);
    }
    return isConfirmed;
  };

  return { addPhotos, updatePhotos, deletePhotos };
};
