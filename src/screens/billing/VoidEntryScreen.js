// An owner voids an invoice, a payment or a refund, with a reason.
import { findEntry } from '../../../domain/entryLists';
import { describeInvoice } from '../../../domain/invoices';
import { reasonSchema } from '../../../domain/jobs';
import { describePayment } from '../../../domain/payments';
import MissingEntryScreen from '../../components/billing/MissingEntryScreen';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import { useForm } from '../../hooks/useForm';
import { useOnlineCall } from '../../hooks/useWrites';
import { voidInvoice, voidPayment } from '../../services/billingService';

const VoidEntryScreen = ({ job, route, navigation }) => {
  const callOnline = useOnlineCall();
  const invoice = findEntry(job.invoices, route.params.entryId);
  const payment = findEntry(job.payments, route.params.entryId);
  const form = useForm({
    schema: reasonSchema,
    initialValues: reasonSchema.getDefault(),
    onSubmit: async ({ reason }) => {
      await (invoice
        ? callOnline(voidInvoice, invoice, reason)
        : callOnline(voidPayment, payment, reason));
      navigation.goBack();
    },
  });
  if (!invoice && !payment) {
    return <MissingEntryScreen title="Void" />;
  }
  const noun = invoice ? 'invoice' : payment.kind;

  return (
    <FormScreen
      title={`Void ${noun}`}
      subtitle={invoice ? describeInvoice(invoice) : describePayment(payment)}
      form={form}
      submitLabel={`Void this ${noun}`}
      submitVariant="danger"
    >
      <Card>
        <TextField
          name="reason"
          label="Reason"
          kind="multiline"
          hint="Your team sees this. The customer doesn’t."
        />
      </Card>
      <Notice
        message={`The ${noun} stays on record but no longer counts. This can’t be undone.`}
      />
    </FormScreen>
  );
};

export default withJob(VoidEntryScreen, 'Void');
