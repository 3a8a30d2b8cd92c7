// Drafts a change order. It needs no signal.
import { changeOrderSchema } from '../../../domain/changeOrders';
import ChangeOrderForm from '../../components/changeOrders/ChangeOrderForm';
import { withJob } from '../../components/jobs/withRecord';
import { useSubmitWrite } from '../../hooks/useWrites';
import { createId } from '../../utils/createId';

const NewChangeOrderScreen = ({ job, navigation }) => {
  const submitWrite = useSubmitWrite();
  const createChangeOrder = async content => {
    const id = createId();
    await submitWrite('changeOrder.create', {
      ...content,
      id,
      jobId: job.id,
      taxPct: job.scope.taxPct,
    });
    navigation.replace('ChangeOrderDetail', { changeOrderId: id });
  };

  return (
    <ChangeOrderForm
      job={job}
      title="New change order"
      initialContent={changeOrderSchema.getDefault()}
      onSave={createChangeOrder}
    />
  );
};

export default withJob(NewChangeOrderScreen, 'New change order');
