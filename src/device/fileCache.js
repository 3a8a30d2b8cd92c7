// Downloads API files into the cache directory, which the system trims when storage runs low.
import debounce from 'lodash-es/debounce.js';
import { Dirs, FileSystem } from 'react-native-file-access';
import { createDownloadError } from '../services/downloadError';
import { createId } from '../utils/createId';
import { createParentDirectory, removePath } from './files';

const CACHE_DIRECTORY = `${Dirs.CacheDir}/account`;
// The library sets no timeout on Android.
const IDLE_TIMEOUT_MS = 20000;

export const getCachePath = relativePath =>
  `${CACHE_DIRECTORY}/${relativePath}`;

const fetchToPath = async ({ url, headers, onProgress }, path) => {
  const cancelWhenIdle = debounce(() => download.cancel(), IDLE_TIMEOUT_MS);
  const download = FileSystem.fetchManaged(
    url,
    { headers, path },
    byteCount => {
      cancelWhenIdle();
      onProgress?.(byteCount);
    },
  );
  cancelWhenIdle();
  try {
    return await download.result;
  } catch {
    throw createDownloadError();
  } finally {
    cancelWhenIdle.cancel();
  }
};

/** `path` exists only after a complete, successful download. Rejects with an ApiError. */
export const downloadFile = async (download, path) => {
  const partialPath = `${path}.${createId()}.part`;
  await createParentDirectory(path);
  try {
    // The library writes an error response's body to the file too.
    const { ok, status } = await fetchToPath(download, partialPath);
    if (!ok) {
      throw createDownloadError(status, await FileSystem.readFile(partialPath));
    }
    await FileSystem.mv(partialPath, path);
  } finally {
    await removePath(partialPath);
  }
};

export const fileCache = { clear: () => removePath(CACHE_DIRECTORY) };
