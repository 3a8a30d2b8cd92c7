// Derives on the device what the server adds to a follow-up.
import pick from 'lodash-es/pick.js';

const PARENT_KEYS = ['leadId', 'quoteId', 'jobId', 'contactName', 'phone'];

export const pickFollowUpParent = followUp => pick(followUp, PARENT_KEYS);

/** Returns undefined when neither `lead` nor `job` is given. */
export const buildFollowUpParent = ({ lead, quote, job }) => {
  if (job) {
    return {
      leadId: job.leadId,
      jobId: job.id,
      contactName: job.customerName,
      phone: job.customerPhone,
    };
  }
  return (
    lead && {
      leadId: lead.id,
      quoteId: quote?.id,
      contactName: lead.name,
      phone: lead.phone,
    }
  );
};
