import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createOwner } from '../support/accounts.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

const REFUSED = { message: 'websocket error' };

const server = await startTestServer();
const proxiedServer = await startTestServer({
  peer: server,
  config: { trustedProxies: ['127.0.0.1'] },
});
after(async () => {
  await proxiedServer.close();
  await server.close();
});
const { token } = await createOwner(server);

const canConnect = async ({ url }, headers) =>
  (await connectSocket(url, token, headers)).socket.connected;

for (const origin of ['https://other.example', 'null']) {
  test(`a socket from the origin ${origin} is refused`, async () => {
    await assert.rejects(canConnect(server, { origin }), REFUSED);
  });
}

test('a socket from the public origin is accepted when a proxy rewrites Host', async () => {
  const headers = { origin: server.url, host: 'upstream.test' };
  assert.equal(await canConnect(server, headers), true);
});

test('a phone that reaches the server under another name is accepted', async () => {
  const headers = {
    origin: 'http://laptop.test:3000',
    host: 'laptop.test:3000',
  };
  assert.equal(await canConnect(server, headers), true);
});

test('behind a proxy, a socket that it marked as HTTPS is accepted', async () => {
  const headers = { 'x-forwarded-proto': 'https' };
  assert.equal(await canConnect(proxiedServer, headers), true);
});

test('behind a proxy, a socket that it marked as plain HTTP is refused', async () => {
  const headers = { 'x-forwarded-proto': 'https, http' };
  await assert.rejects(canConnect(proxiedServer, headers), REFUSED);
});

test('behind a proxy, a socket that it did not mark is refused', async () => {
  await assert.rejects(canConnect(proxiedServer, {}), REFUSED);
});

test('X-Forwarded-Proto from an undeclared proxy is ignored', async context => {
  const otherServer = await startTestServer({
    peer: server,
    config: { trustedProxies: ['192.0.2.0/24'] },
  });
  context.after(otherServer.close);
  const headers = { 'x-forwarded-proto': 'https' };
  await assert.rejects(canConnect(otherServer, headers), REFUSED);
});
