import { buildExportFilename } from '../../domain/company.js';
import { handleRead, OWNER_ONLY } from '../http/handlers.js';
import { consumeLimit } from '../limits/limitPolicies.js';
import { createExportStream, summarizeExport } from './exportArchive.js';

const sendExport = async (context, request, reply) => {
  const { company, now } = context;
  await consumeLimit(context, 'exportsPerCompany', company.id);
  return reply
    .type('application/zip')
    .header(
      'content-disposition',
      `attachment; filename="${buildExportFilename(company, now)}"`,
    )
    .send(await createExportStream(context));
};

export default async api => {
  api.get('/export/summary', OWNER_ONLY, handleRead(summarizeExport));
  api.get(
    '/export',
    { ...OWNER_ONLY, exposeHeadRoute: false },
    handleRead(sendExport),
  );
};
