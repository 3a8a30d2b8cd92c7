// Serves a company's current logo to customer pages and mail clients.
import { isUuid } from '../../domain/fields.js';
import { scopeToCompany } from '../context.js';
import { readFile } from '../files/fileStore.js';
import { createNotFoundError } from '../http/errors.js';
import { handleRead } from '../http/handlers.js';

const sendLogo = async (requestContext, { params }, reply) => {
  const context = await scopeToCompany(
    requestContext,
    isUuid(params.companyId) ? params.companyId : null,
  );
  const { company } = context;
  if (company?.logoFileId !== params.fileId || company.deletionRequestedAt) {
    throw createNotFoundError();
  }
  const { contentType, content } = await readFile(context, params.fileId);
  return reply
    .type(contentType)
    .header('cache-control', 'public, max-age=86400')
    .header('cross-origin-resource-policy', 'cross-origin')
    .send(content);
};

export default async site => {
  site.get('/logos/:companyId/:fileId', handleRead(sendLogo));
};
