// E-mails a job's material list to a supplier as a PDF.
import maxBy from 'lodash-es/maxBy.js';
import memoize from 'lodash-es/memoize.js';
import { useState } from 'react';
import { materialOrderSchema } from '../../../domain/materialLists';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import LabeledValue from '../../components/common/LabeledValue';
import Notice from '../../components/common/Notice';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import OrderItems from '../../components/materials/OrderItems';
import { useAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useMaterialList } from '../../hooks/useMaterialList';
import { useRecords } from '../../hooks/useRecords';
import { useOnlineCall } from '../../hooks/useWrites';
import { mailMaterialList } from '../../services/materialService';
import { getMaterialWriteId } from '../../services/writes/materialWrites';
import { createId } from '../../utils/createId';

const MaterialOrderScreen = ({ job, navigation }) => {
  const { outbox } = useAccount();
  const callOnline = useOnlineCall();
  const { list, items } = useMaterialList(job);
  const lastDeliveredList = maxBy(
    useRecords('materialLists').filter(({ mailState }) => mailState === 'sent'),
    'mailedAt',
  );
  // One key for each distinct order, so that a retry is a replay and a corrected address is not.
  const [getIdempotencyKey] = useState(() =>
    memoize(() => createId(), JSON.stringify),
  );
  const form = useForm({
    schema: materialOrderSchema,
    initialValues: {
      supplierEmail:
        list.supplierEmail ?? lastDeliveredList?.supplierEmail ?? '',
      deliveryDate: list.deliveryDate,
      deliveryNote: list.deliveryNote,
    },
    onSubmit: async order => {
      await outbox.waitUntilSent(getMaterialWriteId(job.id));
      await callOnline(mailMaterialList, {
        jobId: job.id,
        order,
        idempotencyKey: getIdempotencyKey(order),
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="E-mail supplier"
      subtitle={job.customerName}
      form={form}
      submitLabel="Send list"
    >
      <Card>
        <TextField
          name="supplierEmail"
          label="Supplier’s e-mail"
          kind="email"
          autoComplete="off"
          hint="They get a PDF with no prices. Replies come to your e-mail."
        />
        {job.address ? (
          <LabeledValue label="Deliver to" value={job.address} />
        ) : (
          <Notice tone="amber" message="This job has no address to deliver to.">
            <Button
              variant="secondary"
              label="Add the address"
              onPress={() =>
                navigation.navigate('JobAddress', { jobId: job.id })
              }
            />
          </Notice>
        )}
        <DateTimeField name="deliveryDate" label="Deliver by" mode="date" />
        <TextField
          name="deliveryNote"
          label="Note"
          kind="multiline"
          hint="Where to drop it, a gate code, who to call."
        />
      </Card>
      <OrderItems items={items} />
    </FormScreen>
  );
};

export default withJob(MaterialOrderScreen, 'E-mail supplier');
