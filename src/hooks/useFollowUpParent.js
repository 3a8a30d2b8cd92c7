// The fields that a new follow-up takes from its lead, quote or job.
import { buildFollowUpParent } from '../services/localFollowUps';
import { useRecord } from './useRecords';

/** Returns undefined until the record is available. */
export const useFollowUpParent = ({ leadId, quoteId, jobId }) => {
  const { record: job } = useRecord('jobs', jobId);
  const { record: quote } = useRecord('quotes', quoteId);
  const { record: lead } = useRecord('leads', quote?.leadId ?? leadId);
  return buildFollowUpParent({ lead, quote, job });
};
