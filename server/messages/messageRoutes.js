import sql from 'sql-template-tag';
import { listRecordPage } from '../access/paging.js';
import { getRecord } from '../access/records.js';
import {
  createCustomerLink,
  createMessageLink,
  revokeCustomerLinks,
} from '../customerPage/customerLinks.js';
import { handleCreate, handleRead, handleWrite } from '../http/handlers.js';
import messageCollection from './messageCollection.js';
import { retryMessageMail } from './messageMail.js';
import { createMessage } from './outboundMessages.js';
import { getThread, listThreads, lockThread } from './threads.js';
import { markAllThreadsRead, markThreadRead } from './unreadMessages.js';

// A link is a secret, so its response is not stored for replays.
const LINK_OPTIONS = { statusCode: 201, isReplayable: false };

const listMessages = async (context, { params, query }) => {
  const thread = await getThread(context, params.id);
  return listRecordPage(context, messageCollection, {
    query,
    conditions: [sql`t.thread_id = ${thread.id}`],
    sortKeys: ['sequence'],
  });
};

const createThreadUrl = async (context, { params }) => {
  const thread = await lockThread(context, await getThread(context, params.id));
  return { url: await createCustomerLink(context, thread) };
};

const createMessageUrl = async (context, { params }) => {
  const message = await getRecord(context, messageCollection, params.id);
  const thread = await lockThread(
    context,
    await getThread(context, message.threadId),
  );
  return { url: await createMessageLink(context, thread, message) };
};

export default async api => {
  api.get(
    '/threads',
    handleRead((context, { query }) => listThreads(context, query)),
  );
  api.post('/threads/read', handleWrite(markAllThreadsRead));
  api.get(
    '/threads/:id',
    handleRead((context, { params }) => getThread(context, params.id)),
  );
  api.post(
    '/threads/:id/read',
    handleWrite((context, { params, body }) =>
      markThreadRead(context, params.id, body),
    ),
  );
  api.get('/threads/:id/messages', handleRead(listMessages));
  api.post(
    '/threads/:id/messages',
    handleCreate((context, { params, body }) =>
      createMessage(context, params.id, body),
    ),
  );
  api.post('/threads/:id/links', handleWrite(createThreadUrl, LINK_OPTIONS));
  api.delete(
    '/threads/:id/links',
    handleWrite(async (context, { params }) =>
      revokeCustomerLinks(context, await getThread(context, params.id)),
    ),
  );
  api.post('/messages/:id/links', handleWrite(createMessageUrl, LINK_OPTIONS));
  api.post(
    '/messages/:id/retry',
    handleWrite((context, { params }) => retryMessageMail(context, params.id)),
  );
};
