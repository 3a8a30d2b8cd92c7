// Adapts logic functions, which take a context, to Fastify handlers.
import { findRecord } from '../access/records.js';
import { createContext } from '../context.js';
import { runInTransaction } from '../database/database.js';
import { isConnectionError } from './connectionErrors.js';
import { runIdempotently } from './idempotency.js';
import { JsonText } from './jsonText.js';

export const createRequestContext = request =>
  createContext(request.server.services, request.account);

/** `handler(context, request, reply)` runs outside a transaction. */
export const handleRead = handler => async (request, reply) => {
  const response = await handler(createRequestContext(request), request, reply);
  return response instanceof JsonText
    ? reply
        .type('application/json; charset=utf-8')
        .send(Buffer.from(response.text))
    : response;
};

/**
 * `handler(context, request, reply)` runs in one transaction and returns the response body.
 * Set `isReplayable: false` when that body holds a secret, so that it is never stored.
 */
export const handleWrite =
  (handler, { statusCode = 200, isReplayable = true } = {}) =>
  async (request, reply) => {
    const key = request.headers['idempotency-key'];
    request.body ??= {};
    const context = createRequestContext(request);
    const runWrite = async transactionContext =>
      (await handler(transactionContext, request, reply)) ?? {};
    const requestLine = `${request.method} ${request.url}`;
    const response =
      key && context.user && isReplayable
        ? await runIdempotently(context, { key, requestLine }, runWrite)
        : await runInTransaction(context, runWrite);
    reply.code(statusCode);
    return response;
  };

export const handleCreate = handler =>
  handleWrite(handler, { statusCode: 201 });

/**
 * Like handleCreate around createRecordOnce, but spares a new record the look-up's round trip: a replay of
 * `body.id` fails, on the primary key at the latest, and is rolled back. Only then is the record looked up.
 */
export const handleOptimisticCreate = (collection, handler) => {
  const createRecord = handleCreate(handler);
  return (request, reply) =>
    createRecord(request, reply).catch(async error => {
      const existingRecord =
        !isConnectionError(error) &&
        !error.fields?.idempotencyKey &&
        (await findRecord(
          createRequestContext(request),
          collection,
          request.body.id,
        ));
      if (!existingRecord) {
        throw error;
      }
      reply.code(201);
      return existingRecord;
    });
};

// Route options. A route with neither requires a signed-in user.
export const PUBLIC = { config: { access: 'public' } };
export const OWNER_ONLY = { config: { access: 'owner' } };
