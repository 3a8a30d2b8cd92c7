import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import range from 'lodash-es/range.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import {
  createCustomerLink,
  listMessages,
  listNotifiedUserIds,
  replyAsCustomer,
  sendMessage,
} from '../support/messages.js';
import { uploadPhoto } from '../support/photos.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

let server;
let owner;
let member;
let otherMember;
let lead;

before(async () => {
  server = await startTestServer();
  owner = await createOwner(server);
  member = await createMember(server, owner);
  otherMember = await createMember(server, owner);
});
beforeEach(async () => {
  lead = await createLead(owner, { assigneeId: member.user.id });
});
after(() => server.close());

const getThread = (account, id = lead.id) => account.api.get(`/threads/${id}`);
const getLeadStatus = async () =>
  (await owner.api.get(`/leads/${lead.id}`)).status;
const assignLead = assigneeId =>
  owner.api.patch(`/leads/${lead.id}`, { assigneeId });
const receiveReply = async (body = 'Thanks!') =>
  replyAsCustomer(await createCustomerLink(owner, lead.id), { body });
const createCustomer = () =>
  owner.api.post('/customers', { name: 'June Okafor', phone: '5125550100' });

describe('threads', () => {
  it('makes one thread with gapless sequences from simultaneous first messages', async () => {
    await Promise.all(range(6).map(() => sendMessage(member, lead.id)));
    const messages = await listMessages(owner, lead.id);
    assert.deepEqual(
      messages.map(message => message.sequence),
      [6, 5, 4, 3, 2, 1],
    );
  });

  it('keeps the thread when the lead becomes a customer', async () => {
    await sendMessage(owner, lead.id);
    await owner.api.post(`/leads/${lead.id}/convert`);
    const { customerId } = await getThread(owner);
    assert.equal((await getThread(owner, customerId)).id, lead.id);
  });

  it('posts a message for a customer, photo included, to their lead’s thread', async () => {
    const { id: customerId } = await createCustomer();
    const customerLead = await createLead(owner, { customerId });
    const photo = await uploadPhoto(owner, { customerId, purpose: 'message' });
    const message = await sendMessage(owner, customerId, {
      photoIds: [photo.id],
    });
    assert.equal(message.threadId, customerLead.id);
    assert.deepEqual(message.photoUrls, [`/api/v1/photos/${photo.id}/full`]);
  });

  it('shows every member the thread of a customer with no lead', async () => {
    const customer = await createCustomer();
    await sendMessage(owner, customer.id);
    assert.equal((await listMessages(otherMember, customer.id)).length, 1);
  });

  it('lists the thread with the latest message first', async () => {
    const laterLead = await createLead(owner);
    await sendMessage(owner, laterLead.id);
    await sendMessage(owner, lead.id);
    const { items } = await owner.api.get('/threads?limit=2');
    assert.deepEqual(
      items.map(thread => thread.id),
      [lead.id, laterLead.id],
    );
  });

  it('finds a thread by its lead’s corrected name', async () => {
    await sendMessage(owner, lead.id);
    await owner.api.patch(`/leads/${lead.id}`, { name: 'Zoë Quill' });
    const { items } = await owner.api.get('/threads?q=zoe');
    assert.deepEqual(
      items.map(thread => thread.name),
      ['Zoë Quill'],
    );
  });
});

describe('messages', () => {
  it('makes a new lead contacted', async () => {
    await sendMessage(member, lead.id);
    assert.equal(await getLeadStatus(), 'contacted');
  });

  it('does not count a Team-only note as contact', async () => {
    await sendMessage(member, lead.id, { internal: true });
    assert.equal(await getLeadStatus(), 'new');
  });

  it('posts and mails a replayed id once', async () => {
    const id = randomUUID();
    await Promise.all(range(3).map(() => sendMessage(owner, lead.id, { id })));
    await server.worker.runQueuedTasks();
    assert.equal((await listMessages(owner, lead.id)).length, 1);
    assert.equal(server.listMailTo(lead.email).length, 1);
  });

  it('does not attach another lead’s photo', async () => {
    const otherLead = await createLead(owner);
    const photo = await uploadPhoto(owner, { leadId: otherLead.id });
    const message = await sendMessage(owner, lead.id, { photoIds: [photo.id] });
    assert.deepEqual(message.photoIds, []);
  });
});

describe('access', () => {
  it('answers 404 on every route to another member and to another company', async () => {
    const message = await sendMessage(member, lead.id);
    const routes = [
      ['GET', `/threads/${lead.id}`],
      ['GET', `/threads/${lead.id}/messages`],
      ['POST', `/threads/${lead.id}/messages`, { body: 'Hi' }],
      ['POST', `/threads/${lead.id}/read`],
      ['POST', `/threads/${lead.id}/links`],
      ['DELETE', `/threads/${lead.id}/links`],
      ['POST', `/messages/${message.id}/links`],
      ['POST', `/messages/${message.id}/retry`],
    ];
    for (const account of [otherMember, await createOwner(server)]) {
      for (const route of routes) {
        const { status } = await account.api.request(...route);
        assert.equal(status, 404, route.join(' '));
      }
    }
  });

  it('moves the thread and its messages between devices on reassignment', async () => {
    const message = await sendMessage(member, lead.id);
    const { cursor } = await member.api.get('/changes');
    const { cursor: otherCursor } = await otherMember.api.get('/changes');
    await assignLead(otherMember.user.id);
    const { removed } = await member.api.get(`/changes?cursor=${cursor}`);
    const { changed } = await otherMember.api.get(
      `/changes?cursor=${otherCursor}`,
    );
    assert.deepEqual(removed.threads, [lead.id]);
    assert.deepEqual(removed.messages, [message.id]);
    assert.equal(changed.messages[0].id, message.id);
  });

  it('sends the next assignee only the latest 20 messages', async () => {
    await Promise.all(
      range(22).map(() => sendMessage(member, lead.id, { internal: true })),
    );
    const { cursor } = await otherMember.api.get('/changes');
    await assignLead(otherMember.user.id);
    const { changed } = await otherMember.api.get(`/changes?cursor=${cursor}`);
    assert.deepEqual(
      new Set(changed.messages.map(message => message.sequence)),
      new Set(range(3, 23)),
    );
  });
});

describe('unread messages', () => {
  it('keeps a reply unread for those who have not opened it', async () => {
    await receiveReply();
    await member.api.post(`/threads/${lead.id}/read`);
    const thread = await getThread(owner);
    assert.deepEqual(thread.unreadFor, [owner.user.id]);
    assert.equal(thread.unreadCount, 1);
  });

  it('leaves unread what arrived after a read that was queued offline', async () => {
    await receiveReply('First');
    await receiveReply('Second');
    await member.api.post(`/threads/${lead.id}/read`, { sequence: 1 });
    assert.equal((await getThread(member)).unreadCount, 1);
  });

  it('counts a Team-only note as unread for all but its author', async () => {
    await sendMessage(member, lead.id, { internal: true });
    assert.deepEqual((await getThread(owner)).unreadFor, [owner.user.id]);
  });

  it('passes unread replies to the next assignee', async () => {
    await receiveReply();
    await assignLead(otherMember.user.id);
    assert.equal((await getThread(otherMember)).unreadCount, 1);
  });

  it('marks everything read for one person only', async () => {
    await receiveReply();
    await owner.api.post('/threads/read');
    assert.deepEqual((await owner.api.get('/threads?unread=true')).items, []);
    assert.equal((await getThread(member)).unreadCount, 1);
  });
});

describe('notifications of a reply', () => {
  const listUnseen = () =>
    listNotifiedUserIds(server, lead.id, 'customer_message');

  it('go to the assignee', async () => {
    await receiveReply();
    assert.deepEqual(await listUnseen(), new Set([member.user.id]));
  });

  it('go to the owners and the last writer when the lead is unassigned', async () => {
    await assignLead(null);
    await sendMessage(otherMember, lead.id);
    await receiveReply();
    assert.deepEqual(
      await listUnseen(),
      new Set([owner.user.id, otherMember.user.id]),
    );
  });

  it('go to the job’s crew', async () => {
    const job = await createJob(member, { leadId: lead.id });
    await owner.api.patch(`/jobs/${job.id}`, {
      crewIds: [otherMember.user.id],
    });
    await receiveReply();
    assert.deepEqual(
      await listUnseen(),
      new Set([member.user.id, otherMember.user.id]),
    );
  });

  it('skip a last writer who may no longer see the thread', async () => {
    await sendMessage(member, lead.id);
    await assignLead(otherMember.user.id);
    await receiveReply();
    assert.deepEqual(await listUnseen(), new Set([otherMember.user.id]));
  });

  it('count as seen once the thread is read', async () => {
    await receiveReply();
    await member.api.post(`/threads/${lead.id}/read`);
    assert.deepEqual(await listUnseen(), new Set());
  });
});

describe('quick replies', () => {
  const quickReplies = [{ title: 'Tarp is on', body: 'Hi {name}, all dry.' }];

  it('reach a member’s device once the owner saves them', async () => {
    await owner.api.patch('/message-settings', { quickReplies });
    const { changed } = await member.api.get('/changes');
    assert.deepEqual(changed.messageSettings[0].quickReplies, quickReplies);
  });

  it('cannot be edited by a member', async () => {
    const { status } = await member.api.request('PATCH', '/message-settings', {
      quickReplies,
    });
    assert.equal(status, 403);
  });
});
