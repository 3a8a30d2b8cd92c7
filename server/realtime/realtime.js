// The socket.io server. A `changes` event names collections; clients then read the change feed.
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import groupBy from 'lodash-es/groupBy.js';
import { Server } from 'socket.io';
import { authenticateToken } from '../auth/sessions.js';
import { createContext } from '../context.js';
import { toHttpError } from '../http/errorResponses.js';
import { findAudience } from './audience.js';
import { isHandshakeAllowed } from './handshake.js';

// Time for the adapter to run LISTEN on a new connection.
const LISTEN_DELAY_MS = 1000;
const MIN_BATCH_INTERVAL_MS = 10;

const getUserRoom = userId => `user:${userId}`;
const getSessionRoom = sessionId => `session:${sessionId}`;

// The adapter does not release its LISTEN client when the connection dies, which would leak a pool slot.
const createAdapterPool = (pool, onReconnect) => {
  let hasConnected = false;
  return {
    query: (...args) => pool.query(...args),
    connect: async () => {
      const client = await pool.connect();
      client.once('end', () => client.release(true));
      if (hasConnected) {
        setTimeout(onReconnect, LISTEN_DELAY_MS).unref();
      }
      hasConnected = true;
      return client;
    },
  };
};

export const createRealtime = (httpServer, services) => {
  const logError = error =>
    services.logger.warn({ err: error }, 'realtime delivery failed');
  // Other servers' events are lost while the adapter is not listening.
  const requestResync = () => io.local.emit('changes', { collections: [] });
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    allowRequest: (request, callback) =>
      callback(null, isHandshakeAllowed(request, services.config)),
    adapter: createAdapter(createAdapterPool(services.pool, requestResync), {
      errorHandler: logError,
    }),
  });

  io.use(async (socket, next) => {
    try {
      const { user, sessionId } = await authenticateToken(
        createContext(services),
        socket.handshake.auth.token,
      );
      socket.join([getUserRoom(user.id), getSessionRoom(sessionId)]);
      next();
    } catch (error) {
      next(new Error(toHttpError(error, services.logger).code));
    }
  });

  const emitChanges = async transactionIds => {
    const audience = await findAudience(services, transactionIds);
    for (const viewers of Object.values(
      groupBy(audience, viewer => viewer.collectionNames.join()),
    )) {
      io.to(viewers.map(viewer => getUserRoom(viewer.userId))).emit('changes', {
        collections: viewers[0].collectionNames,
      });
    }
  };

  // Commits that arrive during or just after one batch share the next batch.
  const queuedTransactionIds = [];
  let lastPublication = Promise.resolve();

  return {
    publishCommit: transactionId => {
      queuedTransactionIds.push(transactionId);
      if (queuedTransactionIds.length === 1) {
        lastPublication = lastPublication
          .then(() => emitChanges(queuedTransactionIds.splice(0)))
          .catch(logError)
          .then(() => sleep(MIN_BATCH_INTERVAL_MS));
      }
    },
    disconnectUser: userId =>
      io.in(getUserRoom(userId)).disconnectSockets(true),
    disconnectSession: sessionId =>
      io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    closeConnections: () => {
      io.engine.close();
    },
    close: async () => {
      await lastPublication;
      await io.of('/').adapter.close();
    },
  };
};
