// What the phone's and the browser's photo services have in common.
import { createId } from './createId';

export const MAX_PHOTO_SIDE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MISSING_PHOTO_MESSAGE =
  'This photo is no longer on the device. Add it again.';
export const PHOTO_STORAGE_MESSAGE =
  'The photo wasn’t saved. Free some space on the device and try again.';

/** The key starts with `userId`, so that one user's photos can be removed without another's. */
export const createPhotoFileKey = userId => `${userId}/${createId()}.jpg`;

/** Some pickers cannot enforce `limit` themselves. */
export const assertPhotoCount = (photoCount, limit) => {
  if (photoCount > limit) {
    throw new Error(
      limit === 1 ? 'Choose one photo.' : `Choose up to ${limit} photos.`,
    );
  }
};
