// Downloads a file from the API.
import axios from 'axios';
import { createDownloadError } from '../../src/services/downloadError';

/** Rejects with an ApiError. */
export const fetchBlob = async ({ url, headers, timeout, onProgress }) => {
  try {
    const { data } = await axios.get(url, {
      adapter: 'fetch',
      // The HTTP cache cannot be cleared at sign-out.
      fetchOptions: { cache: 'no-store' },
      headers,
      timeout,
      responseType: 'blob',
      onDownloadProgress: onProgress && (({ loaded }) => onProgress(loaded)),
    });
    return data;
  } catch ({ response }) {
    throw createDownloadError(response?.status, await response?.data?.text());
  }
};
