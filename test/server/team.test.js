import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import countBy from 'lodash-es/countBy.js';
import times from 'lodash-es/times.js';
import sql from 'sql-template-tag';
import { createApiClient } from '../../dev/server/apiClient.js';
import { DAY_MS } from '../../domain/time.js';
import {
  attemptSignIn,
  createMember,
  createOwner,
  generateEmail,
  getTokenState,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { buildAppointment } from '../support/appointments.js';
import { createBusyCompany } from '../support/busyCompany.js';
import { createLead } from '../support/leads.js';
import { connectSocket } from '../support/sockets.js';
import { extractLink, startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
const publicApi = createApiClient(server.url);
afterEach(() => server.clock.reset());
after(() => server.close());

const sendInvite = (owner, email = generateEmail()) =>
  owner.api.post('/invites', { email });
const attemptJoin = ({ url }, overrides) =>
  publicApi.request('POST', '/auth/sign-up', {
    inviteToken: url.split('/').at(-1),
    name: 'Priya Nair',
    password: TEST_PASSWORD,
    ...overrides,
  });
const deactivateUser = (owner, { user }, body = {}) =>
  owner.api.request('POST', `/users/${user.id}/deactivate`, body);
const reactivateUser = (owner, { user }) =>
  owner.api.request('POST', `/users/${user.id}/reactivate`, {});
const changeRole = (owner, { user }, role) =>
  owner.api.request('PATCH', `/users/${user.id}`, { role });

test('the mailed link joins as a member with the invited e-mail, whatever the client sends', async () => {
  const owner = await createOwner(server);
  const { email } = await sendInvite(owner);
  const url = extractLink(await server.waitForMail(email));
  const { user } = (
    await attemptJoin({ url }, { role: 'owner', email: generateEmail() })
  ).body;
  assert.deepEqual(
    [user.companyId, user.role, user.email],
    [owner.company.id, 'member', email],
  );
});

test('an invite works once, even when used twice at the same time', async () => {
  const invite = await sendInvite(await createOwner(server));
  const responses = await Promise.all(times(2, () => attemptJoin(invite)));
  assert.deepEqual(countBy(responses, 'status'), { 201: 1, 404: 1 });
});

test('an invite expires after 7 days', async () => {
  const invite = await sendInvite(await createOwner(server));
  server.clock.advance(7 * DAY_MS);
  assert.equal((await attemptJoin(invite)).status, 404);
});

test('resending an invite replaces its link', async () => {
  const owner = await createOwner(server);
  const invite = await sendInvite(owner);
  const resentInvite = await owner.api.post(`/invites/${invite.id}/resend`);
  assert.equal((await attemptJoin(invite)).status, 404);
  assert.equal((await attemptJoin(resentInvite)).status, 201);
});

test('a revoked invite does not work', async () => {
  const owner = await createOwner(server);
  const invite = await sendInvite(owner);
  await owner.api.delete(`/invites/${invite.id}`);
  assert.equal((await attemptJoin(invite)).status, 404);
});

test('deactivating an owner revokes the invites they sent', async () => {
  const owner = await createOwner(server);
  const coOwner = await createMember(server, owner, { role: 'owner' });
  const invite = await sendInvite(coOwner);
  await deactivateUser(owner, coOwner);
  assert.equal((await attemptJoin(invite)).status, 404);
});

test('an e-mail can join a second company only after leaving the first', async () => {
  const formerOwner = await createOwner(server);
  const member = await createMember(server, formerOwner);
  const newOwner = await createOwner(server);
  const invite = await sendInvite(newOwner, member.user.email);
  assert.match((await attemptJoin(invite)).body.message, /another company/);
  await deactivateUser(formerOwner, member);
  await attemptJoin(invite);
  assert.equal(
    (await attemptSignIn(server, member)).body.company.id,
    newOwner.company.id,
  );
});

test('a user cannot set their own role through their profile', async () => {
  const member = await createMember(server, await createOwner(server));
  await member.api.patch('/account', { role: 'owner', phone: '512.555.0111' });
  const { role, phone } = await member.api.get('/account');
  assert.deepEqual({ role, phone }, { role: 'member', phone: '+15125550111' });
});

test('a promotion applies to the next request', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  assert.equal((await member.api.request('GET', '/invites')).status, 403);
  await changeRole(owner, member, 'owner');
  assert.equal((await member.api.request('GET', '/invites')).status, 200);
});

test('the last owner cannot be demoted, deactivated or removed', async () => {
  const owner = await createOwner(server);
  const responses = [
    await changeRole(owner, owner, 'member'),
    await deactivateUser(owner, owner),
    await owner.api.request('POST', '/deletion-request', {
      password: TEST_PASSWORD,
      scope: 'account',
    }),
  ];
  assert.deepEqual(countBy(responses, 'body.code'), { last_owner: 3 });
});

test('owners who all step down at once leave one owner', async () => {
  const owner = await createOwner(server);
  const coOwners = await Promise.all(
    times(3, () => createMember(server, owner, { role: 'owner' })),
  );
  await Promise.all(
    [owner, ...coOwners].map(account => changeRole(account, account, 'member')),
  );
  assert.deepEqual(countBy((await owner.api.get('/users')).items, 'role'), {
    owner: 1,
    member: 3,
  });
});

test('deactivation ends tokens and sockets and refuses sign-in', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const { socket } = await connectSocket(server.url, member.token);
  await deactivateUser(owner, member);
  await waitUntil(() => socket.disconnected);
  assert.equal(await getTokenState(member), 'account_closed');
  assert.equal(
    (await attemptSignIn(server, member)).body.code,
    'account_closed',
  );
});

test('reactivation allows a new sign-in and revives no token', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await deactivateUser(owner, member);
  await reactivateUser(owner, member);
  assert.equal(await getTokenState(member), 'signed_out');
  assert.equal((await attemptSignIn(server, member)).status, 200);
});

test('deactivation hands all open work to the successor', async () => {
  const { owner, member } = await createBusyCompany(server);
  const successorId = (await createMember(server, owner)).user.id;
  await owner.api.patch('/company/website', {
    defaultAssigneeId: member.user.id,
  });
  await deactivateUser(owner, member, { successorId });
  assert.deepEqual(await owner.api.get(`/users/${successorId}/open-work`), {
    leadCount: 1,
    jobCount: 1,
    followUpCount: 1,
    appointmentCount: 1,
  });
  assert.equal(
    (await owner.api.get('/company')).defaultAssigneeId,
    successorId,
  );
});

test('a successor from another company is refused and nobody is deactivated', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const successorId = (await createOwner(server)).user.id;
  assert.equal(
    (await deactivateUser(owner, member, { successorId })).status,
    400,
  );
  assert.equal(await getTokenState(member), 'valid');
});

test('leads assigned during a deactivation do not stay with that user', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const assignLead = () =>
    owner.api.request('POST', '/leads', {
      name: 'Theo',
      phone: '5125550142',
      assigneeId: member.user.id,
    });
  await Promise.all([
    ...times(8, assignLead),
    deactivateUser(owner, member),
    ...times(24, assignLead),
  ]);
  assert.equal(
    (await owner.api.get(`/users/${member.user.id}/open-work`)).leadCount,
    0,
  );
});

const waitForBlockedQueries = expectedCount =>
  waitUntil(async () => {
    const { count } = await server.db.queryRow(sql`
      SELECT count(*)::int FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    return count === expectedCount;
  });

test('a booking that holds the user’s lead does not deadlock with their deactivation', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const assigneeId = member.user.id;
  const { id: leadId } = await createLead(owner, { assigneeId });
  const booking = await buildAppointment(owner, { leadId, assigneeId });
  const requests = [];
  // Both requests queue for the lead, the booking first.
  await server.db.runTransaction(async db => {
    await db.execute(sql`SELECT FROM leads WHERE id = ${leadId} FOR UPDATE`);
    requests.push(owner.api.request('POST', '/appointments', booking));
    await waitForBlockedQueries(1);
    requests.push(deactivateUser(owner, member));
    await waitForBlockedQueries(2);
  });
  assert.deepEqual(
    (await Promise.all(requests)).map(response => response.status),
    [400, 200],
  );
});
