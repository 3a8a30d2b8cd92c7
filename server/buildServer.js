// Assembles the server from the pool, mailer and clock that an entry point hands in.
import fastifyCompress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { MINUTE_MS } from '../domain/time.js';
import { createWorker } from './background/worker.js';
import { createDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrate.js';
import { registerApi } from './http/api.js';
import { drainConnections } from './http/drainConnections.js';
import { sendErrorResponse } from './http/errorResponses.js';
import { addSecurityHeaders } from './http/securityHeaders.js';
import { refusePlainHttp } from './http/securityProxy.js';
import { registerWebApp } from './http/webApp.js';
import { logResponse } from './logger.js';
import { registerPublicSite } from './pages/publicSite.js';
import { createRealtime } from './realtime/realtime.js';
import { loadSubjectModules } from './subjectModules.js';

// Bounds the time to receive a request, and still fits a photo sent over a weak signal.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

// pg emits connection failures as 'error' events, which end the process when unhandled.
const logConnectionErrors = (pool, logger) => {
  const logError = error =>
    logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
};

/**
 * Resolves to a migrated Fastify instance that is not yet listening.
 * `config` needs `publicUrl` and `supportEmail`; config.js and limits/limitPolicies.js describe the rest.
 * `app.worker.start()` starts background tasks.
 */
export const buildServer = async ({ pool, mailer, clock, logger, config }) => {
  logConnectionErrors(pool, logger);
  await migrateDatabase(pool, logger);

  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendErrorResponse,
    https: config.tls,
    trustProxy: config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A plugin imports every route module, which takes a busy machine over the default 10 seconds.
    pluginTimeout: 2 * MINUTE_MS,
  });
  const services = {
    pool,
    mailer,
    clock,
    logger,
    config,
    collections: await loadSubjectModules('Collection.js'),
    db: createDatabase(pool, {
      onCommit: transactionId => services.realtime.publishCommit(transactionId),
    }),
  };
  services.realtime = createRealtime(app.server, services);

  app.decorate('services', services);
  app.decorate('worker', await createWorker(services));
  app.decorateRequest('account', null);
  app.setErrorHandler(sendErrorResponse);
  addSecurityHeaders(app);
  if (config.trustedProxies) {
    app.addHook('onRequest', refusePlainHttp);
  }
  app.addHook('onResponse', logResponse);
  app.addHook('preClose', async () => {
    services.realtime.closeConnections();
    drainConnections(app.server);
  });
  app.addHook('onClose', async () => {
    await app.worker.stop();
    await services.realtime.close();
  });

  app.register(fastifyCompress, {
    threshold: 64 * 1024,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.register(registerApi, { prefix: '/api/v1' });
  app.register(registerPublicSite);
  if (config.webDirectory) {
    app.register(registerWebApp, config);
  }
  return app;
};
