// Structured logs. URLs, headers, bodies and SQL details are omitted because they can hold secrets.
import pino from 'pino';

const serializeError = ({ name, code, message, stack }) => ({
  name,
  code,
  message,
  stack,
});

const serializeRequest = request => ({
  method: request.method,
  route: request.routeOptions?.url,
  ip: request.ip,
  userId: request.account?.user.id,
});

export const createLogger = (level, destination) =>
  pino(
    { level, serializers: { err: serializeError, req: serializeRequest } },
    destination,
  );

export const logResponse = async (request, reply) => {
  request.log.info(
    {
      req: request,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request',
  );
};
