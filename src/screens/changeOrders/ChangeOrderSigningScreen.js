// The customer reads and signs a change order on this device. It needs no signal.
import { useState } from 'react';
import {
  assertChangeFitsContract,
  CHANGE_ORDER_TERMS,
  describeChangeOrder,
  pickChangeOrderContent,
} from '../../../domain/changeOrders';
import { signatureSchema } from '../../../domain/signatures';
import ChangeOrderContent from '../../components/changeOrders/ChangeOrderContent';
import FormScreen from '../../components/forms/FormScreen';
import { withChangeOrder } from '../../components/jobs/withRecord';
import SignatureFields from '../../components/signatures/SignatureFields';
import { useCompany } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useSubmitWrite } from '../../hooks/useWrites';

const ChangeOrderSigningScreen = ({ job, changeOrder, navigation }) => {
  const company = useCompany();
  const submitWrite = useSubmitWrite();
  // A colleague's edit must not change the text while the customer is reading it.
  const [shownChangeOrder] = useState(changeOrder);
  const form = useForm({
    schema: signatureSchema,
    initialValues: signatureSchema.getDefault(),
    onSubmit: async signature => {
      assertChangeFitsContract(job, shownChangeOrder);
      await submitWrite('changeOrder.sign', {
        id: changeOrder.id,
        jobId: job.id,
        signature: { ...signature, signedAt: new Date().toISOString() },
        content: pickChangeOrderContent(shownChangeOrder),
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={describeChangeOrder(changeOrder)}
      subtitle={company.name}
      form={form}
      submitLabel="Sign change order"
    >
      <ChangeOrderContent job={job} changeOrder={shownChangeOrder} />
      <SignatureFields notice={CHANGE_ORDER_TERMS} />
    </FormScreen>
  );
};

export default withChangeOrder(ChangeOrderSigningScreen, 'Change order');
