// Records a payment or a refund. It needs no signal.
import upperFirst from 'lodash-es/upperFirst.js';
import { formatMoney } from '../../../domain/numbers';
import {
  describePayment,
  PAYMENT_METHOD_LABELS,
  paymentSchema,
  suggestPaymentAmount,
} from '../../../domain/payments';
import Card from '../../components/common/Card';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import { useForm } from '../../hooks/useForm';
import { useRecordPayment } from '../../hooks/useRecordPayment';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../services/feedback';
import { createId } from '../../utils/createId';
import { toOptions } from '../../utils/toOptions';

const PaymentFormScreen = ({ job, route, navigation }) => {
  const kind = route.params.kind === 'refund' ? 'refund' : 'payment';
  const today = useToday();
  const recordPayment = useRecordPayment();
  const form = useForm({
    schema: paymentSchema,
    initialValues: {
      kind,
      amount: suggestPaymentAmount(job, kind),
      method: 'check',
      paymentDate: today,
      reference: '',
    },
    onSubmit: async payment => {
      if (await recordPayment(job, { ...payment, id: createId() })) {
        showToast(`${describePayment(payment)} recorded`);
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      title={upperFirst(kind)}
      subtitle={job.customerName}
      form={form}
      submitLabel={`Save ${kind}`}
    >
      <Card>
        <TextField
          name="amount"
          label="Amount"
          kind="money"
          hint={`${formatMoney(job.paidTotal)} of ${formatMoney(job.contractTotal)} is paid so far.`}
        />
        <SegmentedField
          name="method"
          label="Method"
          options={toOptions(PAYMENT_METHOD_LABELS)}
        />
        <DateTimeField name="paymentDate" label="Date" />
        <TextField
          name="reference"
          label="Reference"
          hint="The check number or receipt. This only records it; no money moves."
        />
      </Card>
    </FormScreen>
  );
};

export default withJob(PaymentFormScreen, 'Payment');
