// Issues a deposit, progress or final invoice. The server numbers it, so this needs signal.
import { useState } from 'react';
import {
  calculateUninvoicedAmount,
  getDefaultDueDate,
  INVOICE_KIND_LABELS,
  invoiceSchema,
  suggestInvoiceAmount,
  suggestInvoiceKind,
} from '../../../domain/invoices';
import { formatMoney } from '../../../domain/numbers';
import { pickChangedFields } from '../../../domain/validation';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import { useIsOnline } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { useOnlineCall } from '../../hooks/useWrites';
import { issueInvoice } from '../../services/billingService';
import { createId } from '../../utils/createId';
import { toOptions } from '../../utils/toOptions';

const suggestFields = (job, kind, today) => ({
  kind,
  amount: suggestInvoiceAmount(job, kind),
  dueDate: getDefaultDueDate(kind, today),
});

const InvoiceFormScreen = ({ job, navigation }) => {
  const today = useToday();
  const isOnline = useIsOnline();
  const callOnline = useOnlineCall();
  // One id per form, so a retry after a lost response cannot issue a second invoice.
  const [invoiceId] = useState(() => createId());
  const form = useForm({
    schema: invoiceSchema,
    initialValues: {
      ...suggestFields(job, suggestInvoiceKind(job), today),
      note: '',
    },
    onSubmit: async invoice => {
      await callOnline(issueInvoice, job.id, { ...invoice, id: invoiceId });
      navigation.replace('InvoiceDetail', { jobId: job.id, invoiceId });
    },
  });

  // Suggestions follow the kind; values that the user typed stay.
  const changeKind = kind =>
    form.setValues({
      ...suggestFields(job, kind, today),
      ...pickChangedFields(
        suggestFields(job, form.values.kind, today),
        form.values,
      ),
    });

  return (
    <FormScreen
      title="New invoice"
      subtitle={job.customerName}
      form={form}
      submitLabel="Issue invoice"
    >
      {isOnline ? (
        <Notice message="Once issued, it shows on the customer’s page and can’t be edited." />
      ) : (
        <Notice
          tone="amber"
          icon="cloud-off-outline"
          message="Issuing an invoice needs signal. You can record a payment without one."
        />
      )}
      <Card>
        <SegmentedField
          name="kind"
          label="Kind"
          options={toOptions(INVOICE_KIND_LABELS)}
          onChange={changeKind}
        />
        <TextField
          name="amount"
          label="Amount"
          kind="money"
          hint={`${formatMoney(calculateUninvoicedAmount(job))} is left to invoice, tax included.`}
        />
        <DateTimeField name="dueDate" label="Due date" />
        <TextField
          name="note"
          label="Note to the customer"
          kind="multiline"
          hint="What it covers, and how to pay."
        />
      </Card>
    </FormScreen>
  );
};

export default withJob(InvoiceFormScreen, 'New invoice');
