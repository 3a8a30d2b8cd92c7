// One invoice or credit note, with Send, PDF and, for an owner, Void.
import { findEntry } from '../../../domain/entryLists';
import { describeInvoiceDocument } from '../../../domain/invoiceDocument';
import { listInvoicesWithStatus } from '../../../domain/invoices';
import { isCreditNote } from '../../../domain/jobLedger';
import InvoiceStatusBadge from '../../components/billing/InvoiceStatusBadge';
import MissingEntryScreen from '../../components/billing/MissingEntryScreen';
import AmountRow from '../../components/common/AmountRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import LabeledValue from '../../components/common/LabeledValue';
import Notice from '../../components/common/Notice';
import Text from '../../components/common/Text';
import { withJob } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import { useIsOwner } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { useSendJobDocument } from '../../hooks/useSendJobDocument';
import { useToday } from '../../hooks/useToday';
import { getInvoicePath, sendInvoice } from '../../services/billingService';

const InvoiceDetailScreen = ({ job, route, navigation }) => {
  const isOwner = useIsOwner();
  const openDocument = useOpenDocument();
  const [sendToCustomer, isSending] = useSendJobDocument(job, sendInvoice);
  const invoice = findEntry(
    listInvoicesWithStatus(job, useToday()),
    route.params.invoiceId,
  );
  const [openPdf, isOpeningPdf] = useAction(() =>
    openDocument(`${getInvoicePath(invoice)}/pdf`, `${invoice.number}.pdf`),
  );
  if (!invoice) {
    return <MissingEntryScreen title="Invoice" />;
  }
  const { title, facts, amountRows } = describeInvoiceDocument(job, invoice);

  return (
    <StackScreen
      title={invoice.number}
      subtitle={job.customerName}
      actions={<InvoiceStatusBadge status={invoice.status} />}
      footer={
        <Columns>
          <Button
            variant="secondary"
            icon="file-pdf-box"
            label="PDF"
            isBusy={isOpeningPdf}
            onPress={openPdf}
          />
          {!invoice.voidedAt && (
            <Button
              icon="send"
              label={invoice.sentAt ? 'Send again' : 'Send'}
              isBusy={isSending}
              onPress={() => sendToCustomer(invoice)}
            />
          )}
        </Columns>
      }
    >
      {invoice.voidedAt && (
        <Notice
          tone="red"
          icon="cancel"
          message={`Void: ${invoice.voidReason}`}
        />
      )}
      <Card title={title}>
        <Columns>
          {facts.map(fact => (
            <LabeledValue key={fact.label} {...fact} />
          ))}
        </Columns>
        {invoice.note ? <Text>{invoice.note}</Text> : null}
      </Card>
      <Card>
        {amountRows.map(row => (
          <AmountRow key={row.label} {...row} />
        ))}
      </Card>
      {isOwner && !invoice.voidedAt && !isCreditNote(invoice) && (
        <Button
          variant="dangerText"
          label="Void invoice"
          onPress={() =>
            navigation.navigate('VoidEntry', {
              jobId: job.id,
              entryId: invoice.id,
            })
          }
        />
      )}
    </StackScreen>
  );
};

export default withJob(InvoiceDetailScreen, 'Invoice');
