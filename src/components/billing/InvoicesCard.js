// A job's invoices and credit notes.
import { useNavigation } from '@react-navigation/native';
import {
  calculateUninvoicedAmount,
  describeInvoiceKind,
  listInvoicesWithStatus,
} from '../../../domain/invoices';
import { getNetAmount, isPositive } from '../../../domain/jobLedger';
import { formatMoney } from '../../../domain/numbers';
import { formatDate } from '../../../domain/time';
import { useToday } from '../../hooks/useToday';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import SyncBadge from '../sync/SyncBadge';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import MoneyRow from './MoneyRow';

const describeNumberAndDueDate = ({ number, dueDate }) =>
  dueDate ? `${number} · due ${formatDate(dueDate, 'MMM D')}` : number;

const InvoicesCard = ({ job }) => {
  const navigation = useNavigation();
  const invoices = listInvoicesWithStatus(job, useToday());
  const uninvoicedAmount = calculateUninvoicedAmount(job);
  const canInvoice = isPositive(uninvoicedAmount);
  const openInvoice = ({ id }) =>
    navigation.navigate('InvoiceDetail', { jobId: job.id, invoiceId: id });

  return (
    <Card
      title="Invoices"
      action={
        canInvoice && (
          <Button
            variant="text"
            icon="plus"
            label="New invoice"
            onPress={() =>
              navigation.navigate('InvoiceForm', { jobId: job.id })
            }
          />
        )
      }
    >
      {invoices.map(invoice => (
        <MoneyRow
          key={invoice.id}
          title={describeInvoiceKind(invoice)}
          detail={describeNumberAndDueDate(invoice)}
          amount={getNetAmount(invoice)}
          isStruckOut={Boolean(invoice.voidedAt)}
          onPress={invoice.isQueued ? undefined : () => openInvoice(invoice)}
        >
          {invoice.isQueued ? (
            <SyncBadge record={job} />
          ) : (
            <InvoiceStatusBadge status={invoice.status} />
          )}
        </MoneyRow>
      ))}
      <Text variant="secondary">
        {canInvoice
          ? `${formatMoney(uninvoicedAmount)} of the contract is not invoiced yet.`
          : 'Nothing is left to invoice.'}
      </Text>
    </Card>
  );
};

export default InvoicesCard;
