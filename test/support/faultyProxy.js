// A loopback HTTP proxy in front of a test server. `chooseFault(request)` returns:
// 'dropRequest', 'dropResponse' (after the server has committed), 'stall' (the client is cut off
// and the request arrives late), or null.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import pick from 'lodash-es/pick.js';

const STALL_DURATION_MS = 40;

export const startFaultyProxy = async (server, chooseFault) => {
  const faultCounts = { dropRequest: 0, dropResponse: 0, stall: 0 };
  const forwardedRequests = [];

  const forwardRequest = async (request, response) => {
    const body = await buffer(request);
    const fault = chooseFault(request);
    if (fault) {
      faultCounts[fault] += 1;
    }
    if (fault === 'dropRequest') {
      response.destroy();
      return;
    }
    if (fault === 'stall') {
      await sleep(STALL_DURATION_MS);
      response.destroy();
      await sleep(5 * STALL_DURATION_MS);
    }
    const upstream = await fetch(server.url + request.url, {
      method: request.method,
      headers: pick(request.headers, [
        'authorization',
        'content-type',
        'idempotency-key',
      ]),
      body: body.length > 0 ? body : undefined,
    });
    const responseBody = await upstream.text();
    if (fault) {
      response.destroy();
    } else {
      response
        .writeHead(upstream.status, { 'content-type': 'application/json' })
        .end(responseBody);
    }
  };

  const proxy = createServer((request, response) =>
    forwardedRequests.push(forwardRequest(request, response)),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    faultCounts,
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Resolves once every stalled request has arrived. */
    close: async () => {
      await Promise.all(forwardedRequests);
      proxy.close().closeAllConnections();
    },
  };
};
