// Holds the photos picked in a form until it is saved. Files that were never queued are removed when the form closes.
import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';
import { usePhotoPicker } from './usePhotoPicker';

export const usePickedPhotos = () => {
  const { photoFiles } = useDevice();
  const picker = usePhotoPicker();
  const [photosById] = useState(() => new Map());

  useEffect(
    () => () => {
      Promise.allSettled(
        [...photosById.values()].map(photo => photoFiles.remove(photo.fileKey)),
      );
    },
    [photosById, photoFiles],
  );

  return {
    findPhoto: id => photosById.get(id),

    /** Resolves to the ids of the picked photos. */
    pickPhotos: async limit => {
      const photos = await picker.pickPhotos({ limit });
      photos.forEach(photo => photosById.set(photo.id, photo));
      return photos.map(photo => photo.id);
    },

    /** Queues the uploads of those `photoIds` that were picked here and are not queued yet. */
    queuePhotos: async (photoIds, fields) => {
      for (const id of photoIds.filter(photoId => photosById.has(photoId))) {
        await picker.queuePhotos([photosById.get(id)], fields);
        photosById.delete(id);
      }
    },
  };
};
