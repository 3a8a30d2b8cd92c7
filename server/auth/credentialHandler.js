// Adapts a logic function that checks or changes credentials to a Fastify handler.
import { createRequestContext } from '../http/handlers.js';
import { getClientIp } from '../limits/clientIp.js';

export const createCredentialContext = request => ({
  ...createRequestContext(request),
  clientIp: getClientIp(request),
});

/**
 * `handler(context, body)` opens its own transaction, so failed attempts stay counted
 * and no connection is held while a password is hashed. Responses are never stored for replay.
 */
export const handleCredentials =
  (handler, statusCode = 200) =>
  async (request, reply) => {
    const response = await handler(
      createCredentialContext(request),
      request.body ?? {},
    );
    reply.code(statusCode);
    return response ?? {};
  };
