import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
const secondServer = await startTestServer({ peer: server });
after(async () => {
  await secondServer.close();
  await server.close();
});

test('a socket with an unknown token is refused', async () => {
  await assert.rejects(connectSocket(server.url, 'unknown'), {
    message: 'signed_out',
  });
});

test('a change on one server reaches a socket on another', async () => {
  const owner = await createOwner(server);
  const { collectionNames } = await connectSocket(
    secondServer.url,
    owner.token,
  );
  await createLead(owner);
  assert.equal(await waitUntil(() => collectionNames.includes('leads')), true);
});

test('a member’s socket receives nothing about a colleague’s lead', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const { collectionNames } = await connectSocket(server.url, member.token);
  await createLead(owner, { assigneeId: owner.user.id });
  // Events are ordered, so the lead's event would precede the new user's.
  await createMember(server, owner);
  await waitUntil(() => collectionNames.includes('users'));
  assert.equal(collectionNames.includes('leads'), false);
});

test('signing out closes that session’s socket on another server', async () => {
  const owner = await createOwner(server);
  const { socket } = await connectSocket(secondServer.url, owner.token);
  await owner.api.post('/auth/sign-out');
  assert.equal(await waitUntil(() => socket.disconnected), true);
});
