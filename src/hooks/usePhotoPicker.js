// Picks photos from the camera or the library, and queues their uploads.
import { chooseOption } from '../services/feedback';
import { createId } from '../utils/createId';
import { useAccount } from './useAccount';
import { useDevice } from './useDevice';
import { useSubmitWrite } from './useWrites';

const SOURCE_SHEET = {
  title: 'Add photos',
  options: [
    { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
    {
      value: 'library',
      label: 'Choose from library',
      icon: 'image-multiple-outline',
    },
  ],
};

export const usePhotoPicker = () => {
  const { photoPicker, photoFiles } = useDevice();
  const { userId } = useAccount();
  const submitWrite = useSubmitWrite();

  return {
    /** Asks for the source unless it is given. Resolves to `[{ id, fileKey, width, height, takenAt }]`. */
    pickPhotos: async ({ limit, source }) => {
      const chosenSource = source ?? (await chooseOption(SOURCE_SHEET));
      const photos = chosenSource
        ? await photoPicker.pickPhotos({ source: chosenSource, limit, userId })
        : [];
      // Ascending ids keep the picked order among photos that share a `takenAt`.
      const ids = photos.map(() => createId()).sort();
      return photos.map((photo, index) => ({ ...photo, id: ids[index] }));
    },

    /** `fields` is `{ leadId, customerId, purpose, stage? }`. Resolves to the photos' ids. */
    queuePhotos: async (photos, fields) => {
      await Promise.all(
        photos.map(photo =>
          submitWrite('photo.upload', { ...photo, ...fields }),
        ),
      );
      return photos.map(photo => photo.id);
    },

    /** Removes the files of photos that were picked and will not be queued. */
    discardPhotos: photos =>
      Promise.all(photos.map(photo => photoFiles.remove(photo.fileKey))),
  };
};
