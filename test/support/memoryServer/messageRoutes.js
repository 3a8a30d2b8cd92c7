// In-memory routes for threads and messages.
import pick from 'lodash-es/pick.js';
import {
  buildEmptyThread,
  messageSchema,
  summarizeLastMessage,
} from '../../../domain/messages.js';
import { validateInput } from '../../../domain/validation.js';
import { advanceLead } from './leadRoutes.js';

const getThread = ({ store, user }, threadId) => {
  const isLeadThread = Boolean(store.find('leads', threadId));
  const contact = store.get(
    user,
    isLeadThread ? 'leads' : 'customers',
    threadId,
  );
  const parentIds = isLeadThread
    ? { leadId: threadId, customerId: contact.customerId }
    : { leadId: null, customerId: threadId };
  return (
    store.find('threads', threadId) ??
    buildEmptyThread({
      ...pick(contact, ['name', 'phone', 'email', 'address']),
      ...parentIds,
    })
  );
};

export const postMessage = (context, threadId, input) => {
  const { store, user } = context;
  const thread = getThread(context, threadId);
  const message = store.save('messages', {
    ...validateInput(messageSchema, input),
    id: input.id,
    threadId,
    sequence: thread.lastSequence + 1,
    sender: 'user',
    userId: user.id,
    attachment: null,
    deliveryState: 'sent',
    isMailed: Boolean(thread.email) && !input.internal,
  });
  store.save('threads', {
    ...thread,
    ...summarizeLastMessage(message),
    lastSequence: message.sequence,
  });
  if (!message.internal) {
    advanceLead(context, threadId, 'contacted');
  }
  return message;
};

export const messageRoutes = {
  'GET /threads/:threadId/messages': context => {
    const { id } = getThread(context, context.pathId);
    return context.store
      .list(context.user, 'messages')
      .filter(message => message.threadId === id)
      .reverse();
  },
  'POST /threads/:threadId/messages': context =>
    context.store.find('messages', context.body.id) ??
    postMessage(context, context.pathId, context.body),
};
