// An in-memory stand-in for the API's main routes, as an axios adapter.
// test/server/contract.test.js runs against both it and the real server.
import { AxiosError } from 'axios';
import cloneDeep from 'lodash-es/cloneDeep.js';
import { InputError } from '../../../domain/validation.js';
import {
  createNotFoundError,
  createOwnerOnlyError,
  HttpError,
} from '../../../server/http/errors.js';
import {
  accountRoutes,
  assertAccountOpen,
  publicRoutes,
} from './accountRoutes.js';
import { appointmentRoutes } from './appointmentRoutes.js';
import { leadRoutes } from './leadRoutes.js';
import { messageRoutes } from './messageRoutes.js';
import { quoteRoutes } from './quoteRoutes.js';

const COLLECTION_NAMES = [
  'leads',
  'customers',
  'appointments',
  'quotes',
  'jobs',
  'threads',
];
const CREATION_ROUTE_PATTERN =
  /^POST .*\/(sign-up|leads|customers|appointments|quotes|messages)$/;
const FAULT_ERRORS = {
  401: new HttpError(401, 'signed_out', 'Please sign in again.'),
  403: createOwnerOnlyError(),
  409: new HttpError(409, 'stale_version', 'Changed by someone else — reload'),
  500: new HttpError(
    500,
    'server_error',
    'Something went wrong on our side. Try again in a moment.',
  ),
};

// A handler receives the context and, when its route has `:id`, that record. An array is sent as a list.
const signedInRoutes = Object.assign(
  {},
  ...COLLECTION_NAMES.map(name => ({
    [`GET /${name}`]: ({ store, user }) => store.list(user, name),
    [`GET /${name}/:id`]: (context, record) => record,
  })),
  accountRoutes,
  leadRoutes,
  appointmentRoutes,
  quoteRoutes,
  messageRoutes,
);

const runSignedInRoute = (context, method, path) => {
  const { store, user, body } = context;
  const [, collectionName, pathId] = path.split('/');
  const findHandler = idSegment =>
    signedInRoutes[`${method} ${path.replace(`/${pathId}`, `/${idSegment}`)}`];
  if (findHandler(':id') && pathId) {
    return findHandler(':id')(context, store.get(user, collectionName, pathId));
  }
  const handler = findHandler(pathId) ?? findHandler(':threadId');
  if (!handler) {
    throw createNotFoundError();
  }
  const replayedRecord = !pathId && store.find(collectionName, body.id);
  return replayedRecord || handler({ ...context, pathId });
};

const runRoute = (state, { method, path, ...request }) => {
  const context = { ...request, state, now: new Date().toISOString() };
  if (publicRoutes[`${method} ${path}`]) {
    return publicRoutes[`${method} ${path}`](context);
  }
  const token = request.headers.get('authorization')?.replace('Bearer ', '');
  const account = state.accountsByToken.get(token);
  if (!account) {
    throw FAULT_ERRORS[401];
  }
  assertAccountOpen(account);
  const key = request.headers.get('idempotency-key');
  const result =
    (key && state.resultsByKey.get(key)) ||
    runSignedInRoute({ ...context, ...account, account, token }, method, path);
  state.resultsByKey.set(key, result);
  return Array.isArray(result) ? { items: result, nextCursor: null } : result;
};

const toErrorResponse = error => {
  if (error instanceof InputError) {
    return {
      status: 400,
      data: { code: 'invalid', message: error.message, fields: error.fields },
    };
  }
  if (error instanceof HttpError) {
    return {
      status: error.statusCode,
      data: { code: error.code, message: error.message, ...error.details },
    };
  }
  throw error;
};

/**
 * Set these `faults` at any time: `delayMs`, `isUnreachable`, `writeStatus` (401, 403, 409 or 500),
 * and `proxyStatus`, the status of an HTML page that answers in the server's place.
 */
export const createMemoryServer = () => {
  const state = {
    accounts: [],
    accountsByToken: new Map(),
    tokensBySessionId: new Map(),
    resultsByKey: new Map(),
  };
  const faults = {
    delayMs: 0,
    isUnreachable: false,
    writeStatus: null,
    proxyStatus: null,
  };

  const buildResponse = ({
    url: path,
    params: query = {},
    headers,
    ...config
  }) => {
    const method = config.method.toUpperCase();
    if (faults.proxyStatus) {
      return { status: faults.proxyStatus, data: '<h1>Back soon</h1>' };
    }
    if (faults.writeStatus && method !== 'GET') {
      return toErrorResponse(FAULT_ERRORS[faults.writeStatus]);
    }
    try {
      const data = runRoute(state, {
        method,
        path,
        query,
        headers,
        body: JSON.parse(config.data ?? '{}'),
      });
      return {
        status: CREATION_ROUTE_PATTERN.test(`${method} ${path}`) ? 201 : 200,
        data: cloneDeep(data),
      };
    } catch (error) {
      return toErrorResponse(error);
    }
  };

  const httpAdapter = async config => {
    const delayMs = Math.min(faults.delayMs, config.timeout || Infinity);
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      if (delayMs === config.timeout) {
        throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
      }
    }
    if (faults.isUnreachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { ...buildResponse(config), headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError(
        response.data.message,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  return { faults, httpAdapter };
};
