// Loads images that need the bearer token, and keeps the latest ones for offline use.
import once from 'lodash-es/once.js';
import { fetchBlob } from './fetchBlob';
import { photoFiles } from './photoFiles';

const CACHE_NAME = 'images';
const MAX_CACHED_IMAGE_COUNT = 2000;

const objectUrlPromises = new Map();

const evictOldestImages = once(async cache => {
  const requests = (await cache.keys()).slice(0, -MAX_CACHED_IMAGE_COUNT);
  await Promise.all(requests.map(request => cache.delete(request)));
});

const createObjectUrl = async download => {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(download.url);
  if (cachedResponse) {
    return URL.createObjectURL(await cachedResponse.blob());
  }
  const blob = await fetchBlob(download);
  // With the storage quota exceeded, the image is still shown.
  await cache.put(download.url, new Response(blob)).catch(() => {});
  evictOldestImages(cache);
  return URL.createObjectURL(blob);
};

export const remoteImages = {
  adoptPhoto: async ({ url, fileKey }) => {
    try {
      const cache = await caches.open(CACHE_NAME);
      await cache.put(
        url,
        new Response(await photoFiles.getUploadPart(fileKey)),
      );
    } finally {
      await photoFiles.remove(fileKey);
    }
  },
  loadSource: async download => {
    if (!objectUrlPromises.has(download.url)) {
      objectUrlPromises.set(download.url, createObjectUrl(download));
    }
    try {
      return { uri: await objectUrlPromises.get(download.url) };
    } catch (error) {
      objectUrlPromises.delete(download.url);
      throw error;
    }
  },
};

export const fileCache = {
  clear: async () => {
    for (const promise of objectUrlPromises.values()) {
      promise.then(URL.revokeObjectURL, () => {});
    }
    objectUrlPromises.clear();
    await caches.delete(CACHE_NAME);
  },
};
