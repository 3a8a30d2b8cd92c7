// The job, lead or customer that an appointment is booked for.
import { lockRecord } from '../access/records.js';
import customerCollection from '../customers/customerCollection.js';
import { assertNotCancelled, lockLeadAndJob } from '../jobs/jobQueries.js';
import leadCollection from '../leads/leadCollection.js';

/**
 * Checks access to the most specific parent and locks it, so that a concurrent edit cannot leave
 * stale contact details on the appointment. Resolves to that one id: a trigger derives the others.
 */
export const lockParent = async (context, { jobId, leadId, customerId }) => {
  if (jobId) {
    assertNotCancelled(await lockLeadAndJob(context, jobId));
    return { jobId };
  }
  if (leadId) {
    await lockRecord(context, leadCollection, leadId);
    return { leadId };
  }
  await lockRecord(context, customerCollection, customerId);
  return { customerId };
};
