// Sends a completed job's certificate to its customer.
import { getJobDocumentFilename } from '../../domain/jobDocuments.js';
import { saveFile } from '../files/fileStore.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { lockLeadAndJob } from '../jobs/jobQueries.js';
import { postOutboundMessage } from '../messages/outboundMessages.js';
import { createCertificatePdf } from './jobDocuments.js';

/** Resolves to `{ url, isMailed }`. */
export const sendCertificate = async (context, jobId) => {
  const job = await lockLeadAndJob(context, jobId);
  const fileId = await saveFile(context, {
    contentType: 'application/pdf',
    content: await createCertificatePdf(context, job),
  });
  const { url, isMailed } = await postOutboundMessage(context, {
    leadId: job.leadId,
    subject: `Your completion certificate from ${context.company.name}`,
    body: 'Your roof is finished. Here is your completion certificate to keep with your home’s records.',
    attachment: {
      kind: 'certificate',
      id: job.id,
      label: 'Completion certificate',
      amount: null,
      pagePath: `/certificates/${job.id}`,
    },
    mailAttachments: [
      { filename: getJobDocumentFilename(job, 'certificate'), fileId },
    ],
  });
  await recordJobActivity(context, job.id, {
    kind: 'certificate_issued',
    summary: 'Completion certificate issued',
  });
  return { url, isMailed };
};
