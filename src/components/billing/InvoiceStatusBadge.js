// The status of an invoice or a credit note.
import { INVOICE_STATUS_LABELS } from '../../../domain/invoices';
import Badge from '../common/Badge';

const TONES_BY_STATUS = {
  unpaid: 'amber',
  partly_paid: 'blue',
  overdue: 'red',
  paid: 'green',
};

const InvoiceStatusBadge = ({ status }) => (
  <Badge label={INVOICE_STATUS_LABELS[status]} tone={TONES_BY_STATUS[status]} />
);

export default InvoiceStatusBadge;
