// Opens the record that a message links to.
import { useNavigation } from '@react-navigation/native';
import { useIsOwner } from './useAccount';
import { useCachedRecord } from './useRecords';

const ROUTE_BUILDERS = {
  quote: ({ id }) => ['QuoteBuilder', { quoteId: id }],
  invoice: ({ id, jobId }) => ['InvoiceDetail', { jobId, invoiceId: id }],
  changeOrder: ({ id }) => ['ChangeOrderDetail', { changeOrderId: id }],
  certificate: ({ id }) => ['JobDetail', { jobId: id }],
};

/** Returns undefined when the user may not see the record: access to a thread does not imply it. */
export const useOpenAttachment = attachment => {
  const { kind, id, jobId } = attachment;
  const { navigate } = useNavigation();
  const isOwner = useIsOwner();
  const visibleRecord = useCachedRecord(
    kind === 'quote' ? 'quotes' : 'jobs',
    jobId ?? id,
  );
  return isOwner || visibleRecord
    ? () => navigate(...ROUTE_BUILDERS[kind](attachment))
    : undefined;
};
