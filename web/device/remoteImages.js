// Loads images that need the bearer token, and keeps the latest ones for offline use.
import once from 'lodash-es/once.js';
import { fetchBlob } from './fetchBlob';
import { photoFiles } from './photoFiles';

const CACHE_NAME = 'images';
const MAX_CACHED_IMAGE_COUNT = 2000;
const TIMEOUT_MS = 60000;

const sourcesByUrl = new Map();

const evictOldestImages = once(async cache => {
  const requests = (await cache.keys()).slice(0, -MAX_CACHED_IMAGE_COUNT);
  await Promise.all(requests.map(request => cache.delete(request)));
});

const createSource = (url, blob) => {
  sourcesByUrl.set(url, { uri: URL.createObjectURL(blob) });
  return sourcesByUrl.get(url);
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
  findSource: async url => {
    if (sourcesByUrl.has(url)) {
      return sourcesByUrl.get(url);
    }
    const response = await caches.match(url, { cacheName: CACHE_NAME });
    return response ? createSource(url, await response.blob()) : null;
  },
  downloadSource: async download => {
    // Opened first, so that an image that arrives after sign-out goes to the deleted cache.
    const cache = await caches.open(CACHE_NAME);
    const blob = await fetchBlob({ ...download, timeout: TIMEOUT_MS });
    // With the storage quota exceeded, the image is still shown.
    await cache.put(download.url, new Response(blob)).catch(() => {});
    evictOldestImages(cache);
    return createSource(download.url, blob);
  },
};

export const fileCache = {
  clear: async () => {
    sourcesByUrl.forEach(({ uri }) => URL.revokeObjectURL(uri));
    sourcesByUrl.clear();
    await caches.delete(CACHE_NAME);
  },
};
