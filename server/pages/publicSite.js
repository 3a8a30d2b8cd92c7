// Server-rendered pages: every *Pages.js file, and the files in pages/static under /static.
import { fileURLToPath } from 'node:url';
import fastifyFormBody from '@fastify/formbody';
import fastifyStatic from '@fastify/static';
import { toHttpError } from '../http/errorResponses.js';
import { loadSubjectModules } from '../subjectModules.js';
import { sendPage } from './templates.js';

/** An HttpError whose `details` name a `template` is rendered with that template and those details. */
const sendErrorPage = (error, request, reply) => {
  const { statusCode, message, details } = toHttpError(error, request.log);
  if (details.template) {
    return sendPage(reply.code(statusCode), details.template, {
      title: message,
      ...details,
    });
  }
  const notice =
    statusCode === 404
      ? {
          title: 'This link doesn’t work',
          message: 'Check that you have the whole link, or ask for a new one.',
        }
      : { title: 'That didn’t go through', message };
  return sendPage(reply.code(statusCode), 'pages/notice', notice);
};

export const registerPublicSite = async site => {
  site.setErrorHandler(sendErrorPage);
  // Pages take only form bodies, so a field that reaches a template is never an object.
  site.removeContentTypeParser(['application/json', 'text/plain']);
  site.register(fastifyFormBody);
  site.register(fastifyStatic, {
    root: fileURLToPath(new URL('static', import.meta.url)),
    prefix: '/static/',
  });
  for (const pages of await loadSubjectModules('Pages.js')) {
    site.register(pages);
  }
};
