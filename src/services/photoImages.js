// Loads a photo's image from the device's cache, or downloads it.
import pLimit from 'p-limit';
import { getPhotoImagePath } from './photoService';

const MAX_PARALLEL_THUMBNAIL_COUNT = 4;

const queueThumbnail = pLimit(MAX_PARALLEL_THUMBNAIL_COUNT);

/**
 * Resolves to an `<Image>` source. A thumbnail waits for a free download slot, and is skipped unless
 * `isShown()` by then, so on a weak signal the tiles in view never wait for those scrolled past.
 */
export const loadPhotoImage = async (
  { api, remoteImages },
  { id, size, isShown },
) => {
  const download = api.describeDownload(getPhotoImagePath(id, size));
  const cachedSource = await remoteImages.findSource(download.url);
  if (cachedSource) {
    return cachedSource;
  }
  if (size !== 'thumbnail') {
    return remoteImages.downloadSource(download);
  }
  return queueThumbnail(() => {
    if (!isShown()) {
      throw new Error(`Thumbnail ${id} was unmounted before its download.`);
    }
    return remoteImages.downloadSource(download);
  });
};
