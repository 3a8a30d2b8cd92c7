// Security headers for every response. Framing is opt-in per route; CORS is for intake alone.
import { OutgoingMessage } from 'node:http';
import helmet from 'helmet';
import noop from 'lodash-es/noop.js';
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

// The headers do not depend on the request, so helmet runs once for each set.
const buildHeaders = (directives, options) => {
  const applyHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...BASE_DIRECTIVES, ...directives },
    },
    xFrameOptions: { action: 'deny' },
    ...options,
  });
  const response = new OutgoingMessage();
  applyHeaders({}, response, noop);
  return { ...response.getHeaders() };
};

const DEFAULT_HEADERS = buildHeaders();
const INTAKE_HEADERS = {
  ...DEFAULT_HEADERS,
  'access-control-allow-origin': '*',
};
const FRAMEABLE_HEADERS = buildHeaders(
  { frameAncestors: ['*'] },
  { xFrameOptions: false },
);
// react-native-web and React Navigation add <style> elements at run time.
const WEB_APP_HEADERS = buildHeaders({
  styleSrc: [SELF, "'unsafe-inline'"],
  connectSrc: [SELF, 'blob:'],
});

const selectHeaders = ({ is404, routeOptions }) => {
  if (is404 || routeOptions.url === WEB_APP_PATH) {
    return WEB_APP_HEADERS;
  }
  if (routeOptions.url === INTAKE_PATH) {
    return INTAKE_HEADERS;
  }
  return routeOptions.config.isFrameable ? FRAMEABLE_HEADERS : DEFAULT_HEADERS;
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
    reply.headers(selectHeaders(request));
    done();
  });
  app.options(INTAKE_PATH, PUBLIC, answerIntakePreflight);
};
