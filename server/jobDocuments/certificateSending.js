// Sends a completed job's certificate to its customer.
import { getJobDocumentFilename } from '../../domain/jobDocuments.js';
import { updateRow } from '../database/rows.js';
import { saveFile } from '../files/fileStore.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { getJob, lockLeadAndJob } from '../jobs/jobQueries.js';
import { postOutboundMessage } from '../messages/outboundMessages.js';
import { createCertificatePdf } from './jobDocuments.js';

/** Resolves to `{ url, isMailed }`. */
export const sendCertificate = async (context, jobId) => {
  // Rendering photos is slow, so it precedes the locks.
  const content = await createCertificatePdf(
    context,
    await getJob(context, jobId),
  );
  const job = await lockLeadAndJob(context, jobId);
  const fileId = await saveFile(context, {
    contentType: 'application/pdf',
    content,
  });
  await updateRow(context, 'jobs', job.id, { certificateFileId: fileId });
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
