// The one axios client. Its methods resolve to the response body and reject with an ApiError.
import axios, { AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';

export const API_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 20000;
const SLOW_REQUEST_THRESHOLD_MS = 600;
// Replaces an answer that is not the API's JSON. A proxy's maintenance page must neither
// acknowledge a write with its 200 nor refuse one with its 404.
const BAD_GATEWAY_RESPONSE = { status: 502 };

export class ApiError extends Error {
  /** `response` is undefined when the server did not answer; `status` is then null. */
  constructor(response) {
    const body = response?.data?.code ? response.data : {};
    super(
      body.message ??
        (response
          ? 'The server had a problem. Try again in a moment.'
          : 'This needs a connection. Try again when you have signal.'),
    );
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.code = body.code ?? (response ? 'server_error' : 'unreachable');
    this.fields = body.fields;
    this.body = body;
  }
}

const toApiError = ({ response, code }) => {
  const error = new ApiError(
    response && (response.data?.code ? response : BAD_GATEWAY_RESPONSE),
  );
  error.isTimeout = code === AxiosError.ETIMEDOUT;
  return error;
};

/** Requests with `isBackground: true` in their config never show the slow-call spinner. */
export const createApiClient = ({
  serverUrl,
  httpAdapter,
  token,
  onUnauthorized,
}) => {
  const authHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({
    baseURL: `${serverUrl}${API_PATH}`,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authHeaders,
    adapter: httpAdapter,
    transitional: { clarifyTimeoutError: true },
  });
  const store = createStore(() => ({ isOnline: true, slowRequestCount: 0 }));
  const addSlowRequests = delta =>
    store.setState(state => ({
      slowRequestCount: state.slowRequestCount + delta,
    }));

  const request = async ({ isBackground = false, ...config }) => {
    let isSlow = false;
    const slowTimer = setTimeout(() => {
      isSlow = !isBackground;
      if (isSlow) {
        addSlowRequests(1);
      }
    }, SLOW_REQUEST_THRESHOLD_MS);
    try {
      const { data } = await client.request(config);
      store.setState({ isOnline: true });
      if (typeof data !== 'object') {
        throw new ApiError(BAD_GATEWAY_RESPONSE);
      }
      return data;
    } catch (cause) {
      if (!axios.isAxiosError(cause) || axios.isCancel(cause)) {
        throw cause;
      }
      const error = toApiError(cause);
      store.setState({ isOnline: error.status !== null });
      if (error.status === 401) {
        onUnauthorized?.(error);
      }
      throw error;
    } finally {
      clearTimeout(slowTimer);
      if (isSlow) {
        addSlowRequests(-1);
      }
    }
  };

  return {
    store,
    request,
    get: (url, params) => request({ method: 'GET', url, params }),
    post: (url, data = {}) => request({ method: 'POST', url, data }),
    patch: (url, data) => request({ method: 'PATCH', url, data }),
    delete: url => request({ method: 'DELETE', url }),
    /** Returns `{ url, headers }` for a device service that downloads `path` itself. */
    describeDownload: path => ({
      url: `${serverUrl}${API_PATH}${path}`,
      headers: authHeaders,
    }),
  };
};
