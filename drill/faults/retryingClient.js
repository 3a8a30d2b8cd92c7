// An API client that alternates between servers, and repeats a request under one Idempotency-Key
// until a server answers it.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../../dev/server/apiClient.js';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 600;

/** Each failed attempt is added to `failures` as `{ request, status }`; `status` is null without a response. */
export const createRetryingClient = (servers, token, failures) => {
  const clients = servers.map(({ url }) => createApiClient(url, token));
  let requestCount = 0;

  const createMethod = method => async (path, body) => {
    const request = `${method} ${path}`;
    const headers = { 'idempotency-key': randomUUID() };
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      requestCount += 1;
      const response = await clients[requestCount % clients.length]
        .request(method, path, body, headers)
        .catch(() => null);
      if (response?.status < 400) {
        return response.body;
      }
      if (response?.status < 500) {
        const {
          status,
          body: { message },
        } = response;
        throw Object.assign(new Error(`${request}: ${message}`), { status });
      }
      failures.push({ request, status: response?.status ?? null });
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${request} failed ${MAX_ATTEMPT_COUNT} times`);
  };

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
  };
};
