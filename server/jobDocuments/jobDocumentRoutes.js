import { getJobDocumentFilename } from '../../domain/jobDocuments.js';
import { handleRead, handleWrite } from '../http/handlers.js';
import { getJob } from '../jobs/jobQueries.js';
import { sendPdf } from '../pdf/renderPdf.js';
import { sendCertificate } from './certificateSending.js';
import {
  createCertificatePdf,
  createMaterialListPdf,
  createWorkOrderPdf,
} from './jobDocuments.js';

const handleJobPdf = (kind, createPdf) =>
  handleRead(async (context, { params }, reply) => {
    const job = await getJob(context, params.id);
    return sendPdf(
      reply,
      await createPdf(context, job),
      getJobDocumentFilename(job, kind),
    );
  });

export default async api => {
  api.get(
    '/jobs/:id/materials/pdf',
    handleJobPdf('materials', createMaterialListPdf),
  );
  api.get(
    '/jobs/:id/work-order',
    handleJobPdf('workOrder', createWorkOrderPdf),
  );
  api.get(
    '/jobs/:id/certificate',
    handleJobPdf('certificate', createCertificatePdf),
  );
  api.post(
    '/jobs/:id/certificate/send',
    // The response holds the customer's secret link.
    handleWrite((context, { params }) => sendCertificate(context, params.id), {
      isReplayable: false,
    }),
  );
};
