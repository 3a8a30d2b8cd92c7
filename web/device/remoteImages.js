// Loads images that need the bearer token, and keeps the latest ones for offline use.
import { fetchBlob } from './fetchBlob';

const CACHE_NAME = 'images';
const MAX_CACHED_IMAGE_COUNT = 500;

const objectUrlPromises = new Map();

const createObjectUrl = async download => {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(download.url);
  if (cachedResponse) {
    return URL.createObjectURL(await cachedResponse.blob());
  }
  const blob = await fetchBlob(download);
  // With the storage quota exceeded, the image is still shown.
  await cache.put(download.url, new Response(blob)).catch(() => {});
  const oldestRequests = (await cache.keys()).slice(0, -MAX_CACHED_IMAGE_COUNT);
  await Promise.all(oldestRequests.map(request => cache.delete(request)));
  return URL.createObjectURL(blob);
};

export const remoteImages = {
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
