import { getJobDocumentFilename } from '../../domain/jobDocuments.js';
import { resolveCustomerLink } from '../customerPage/customerLinks.js';
import { createNotFoundError } from '../http/errors.js';
import { getJob } from '../jobs/jobQueries.js';
import { sendPdf } from '../pdf/renderPdf.js';
import { readCustomerCertificate } from './jobDocuments.js';

export default async site => {
  site.get('/c/:token/certificates/:jobId', async (request, reply) => {
    const { context, thread } = await resolveCustomerLink(request);
    const job = await getJob(context, request.params.jobId);
    if (job.leadId !== thread.leadId) {
      throw createNotFoundError();
    }
    return sendPdf(
      reply,
      await readCustomerCertificate(context, job),
      getJobDocumentFilename(job, 'certificate'),
    );
  });
};
