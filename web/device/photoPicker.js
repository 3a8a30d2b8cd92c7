// Picks photos with a file input and shrinks them on a canvas.
import {
  assertPhotoCount,
  MAX_PHOTO_SIDE_PX,
  PHOTO_JPEG_QUALITY,
} from '../../src/utils/localPhotos';
import { chooseFiles } from './chooseFiles';
import { storePhoto } from './photoFiles';

const shrinkPhoto = async file => {
  const bitmap = await createImageBitmap(file).catch(cause => {
    throw new Error(
      `“${file.name}” isn’t a photo this browser can open. Use a JPEG or PNG.`,
      { cause },
    );
  });
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and the default background is black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
  const takenAt = new Date(file.lastModified).toISOString();
  return { blob, width, height, takenAt };
};

export const photoPicker = {
  pickPhotos: async ({ source, limit, userId }) => {
    const files = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera'
        ? { capture: 'environment' }
        : { multiple: limit > 1 }),
    });
    assertPhotoCount(files.length, limit);
    // One at a time, because a decoded photo takes about 50 MB.
    const photos = [];
    for (const file of files) {
      photos.push(await shrinkPhoto(file));
    }
    return Promise.all(
      photos.map(async ({ blob, ...details }) => ({
        fileKey: await storePhoto(blob, userId),
        ...details,
      })),
    );
  },
};
