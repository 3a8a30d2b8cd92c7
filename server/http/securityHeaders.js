// Security headers for every response. Framing is opt-in per route; CORS is for intake alone.
import helmet from 'helmet';
import { PUBLIC } from './handlers.js';

const INTAKE_PATH = '/api/v1/intake';
const WEB_APP_PATH = '/*';
const SELF = "'self'";
const NONE = "'none'";

const BASE_DIRECTIVES = {
  defaultSrc: [SELF],
  imgSrc: [SELF, 'data:', 'blob:'],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [SELF],
  frameAncestors: [NONE],
};

const createMiddleware = (directives, options) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...BASE_DIRECTIVES, ...directives },
    },
    xFrameOptions: { action: 'deny' },
    ...options,
  });

const applyDefaultHeaders = createMiddleware();
const applyFrameableHeaders = createMiddleware(
  { frameAncestors: ['*'] },
  { xFrameOptions: false },
);
// react-native-web and React Navigation add <style> elements at run time.
const applyWebAppHeaders = createMiddleware({
  styleSrc: [SELF, "'unsafe-inline'"],
  connectSrc: [SELF, 'blob:'],
});

const selectMiddleware = ({ is404, routeOptions }) => {
  if (is404 || routeOptions.url === WEB_APP_PATH) {
    return applyWebAppHeaders;
  }
  return routeOptions.config.isFrameable
    ? applyFrameableHeaders
    : applyDefaultHeaders;
};

const answerIntakePreflight = (request, reply) =>
  reply
    .code(204)
    .headers({
      'access-control-allow-methods': 'POST',
      'access-control-allow-headers':
        'content-type, idempotency-key, x-intake-key',
      'access-control-max-age': '7200',
    })
    .send();

export const addSecurityHeaders = app => {
  app.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.url === INTAKE_PATH) {
      reply.header('access-control-allow-origin', '*');
    }
    selectMiddleware(request)(request.raw, reply.raw, done);
  });
  app.options(INTAKE_PATH, PUBLIC, answerIntakePreflight);
};
