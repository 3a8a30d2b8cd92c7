// Converts a failed download into the error that other API calls reject with.
import attempt from 'lodash-es/attempt.js';
import { ApiError } from './apiClient';

/** `status` is undefined when the server did not answer. `bodyText` is not JSON when a proxy answered. */
export const createDownloadError = (status, bodyText) =>
  new ApiError(
    status ? { status, data: attempt(JSON.parse, bodyText) } : undefined,
  );
