// Keeps photos that are not uploaded yet in IndexedDB.
import { createStore, del, get, keys, set } from 'idb-keyval';
import {
  createPhotoFileKey,
  MISSING_PHOTO_MESSAGE,
  PHOTO_STORAGE_MESSAGE,
} from '../../src/utils/localPhotos';

const photoStore = createStore('eavesline-photos', 'photos');
const objectUrlsByKey = new Map();

const readPhoto = async fileKey => {
  const blob = await get(fileKey, photoStore);
  if (!blob) {
    throw new Error(MISSING_PHOTO_MESSAGE);
  }
  return new File([blob], 'photo.jpg', { type: 'image/jpeg' });
};

const removePhoto = async fileKey => {
  URL.revokeObjectURL(objectUrlsByKey.get(fileKey));
  objectUrlsByKey.delete(fileKey);
  await del(fileKey, photoStore);
};

/** Resolves to the photo's `fileKey`. */
export const storePhoto = async (blob, userId) => {
  const fileKey = createPhotoFileKey(userId);
  await set(fileKey, blob, photoStore).catch(cause => {
    throw new Error(PHOTO_STORAGE_MESSAGE, { cause });
  });
  return fileKey;
};

export const photoFiles = {
  getUri: async fileKey => {
    if (!objectUrlsByKey.has(fileKey)) {
      objectUrlsByKey.set(
        fileKey,
        URL.createObjectURL(await readPhoto(fileKey)),
      );
    }
    return objectUrlsByKey.get(fileKey);
  },
  getUploadPart: readPhoto,
  remove: removePhoto,
  removeAll: async userId => {
    const fileKeys = await keys(photoStore);
    await Promise.all(
      fileKeys.filter(key => key.startsWith(`${userId}/`)).map(removePhoto),
    );
  },
};
