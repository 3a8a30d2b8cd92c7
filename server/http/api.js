// The /api/v1 plugin: every *Routes.js file, behind sign-in by default.
import { isOwner } from '../../domain/access.js';
import { authenticateToken } from '../auth/sessions.js';
import { loadSubjectModules } from '../subjectModules.js';
import { createNotFoundError, createOwnerOnlyError } from './errors.js';
import { createRequestContext } from './handlers.js';

const authorizeRequest = async (request, reply) => {
  reply.header('cache-control', 'no-store');
  const { access } = request.routeOptions.config;
  if (access === 'public' || request.is404) {
    return;
  }
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.account = await authenticateToken(
    createRequestContext(request),
    token,
  );
  if (access === 'owner' && !isOwner(request.account.user)) {
    throw createOwnerOnlyError();
  }
};

export const registerApi = async api => {
  api.addHook('onRequest', authorizeRequest);
  api.setNotFoundHandler(async () => {
    throw createNotFoundError();
  });
  for (const routes of await loadSubjectModules('Routes.js')) {
    api.register(routes);
  }
};
