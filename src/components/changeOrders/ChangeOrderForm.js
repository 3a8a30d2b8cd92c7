// The form for a new or an edited change order. `onSave(content)` runs after its photos are queued.
import {
  assertChangeFitsContract,
  changeOrderSchema,
  priceChangeOrder,
} from '../../../domain/changeOrders';
import { isNegative } from '../../../domain/jobLedger';
import { listValidLineItems } from '../../../domain/quoteLineItems';
import { useForm } from '../../hooks/useForm';
import { usePickedPhotos } from '../../hooks/usePickedPhotos';
import AmountRow from '../common/AmountRow';
import Button from '../common/Button';
import Card from '../common/Card';
import FormScreen from '../forms/FormScreen';
import TextField from '../forms/TextField';
import DeductibleNotice from '../insurance/DeductibleNotice';
import LineItemsField from '../quotes/LineItemsField';
import ChangeOrderPhotosField from './ChangeOrderPhotosField';

const ChangeOrderForm = ({ job, title, initialContent, onSave }) => {
  const pickedPhotos = usePickedPhotos();
  const form = useForm({
    schema: changeOrderSchema,
    initialValues: initialContent,
    onSubmit: async content => {
      assertChangeFitsContract(job, price);
      await pickedPhotos.queuePhotos(content.photoIds, {
        leadId: job.leadId,
        purpose: 'change_order',
      });
      await onSave(content);
    },
  });
  const lineItems = listValidLineItems(form.values.lineItems);
  const price = priceChangeOrder(lineItems, job.scope.taxPct);

  return (
    <FormScreen
      title={title}
      subtitle={job.customerName}
      form={form}
      footer={
        <>
          <AmountRow isTotal label="Total with tax" amount={price.total} />
          <Button
            label="Save change order"
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card>
        <TextField
          name="title"
          label="Title"
          hint="A few words, such as “Rotten decking”."
        />
        <TextField name="notes" label="Details" kind="multiline" />
      </Card>
      <LineItemsField
        allowsCredits
        allowsOptional={false}
        emptyMessage="Add the extra work, or a credit for work left out."
      />
      {lineItems.some(item => isNegative(item.unitPrice)) && (
        <DeductibleNotice leadId={job.leadId} />
      )}
      <ChangeOrderPhotosField pickedPhotos={pickedPhotos} />
    </FormScreen>
  );
};

export default ChangeOrderForm;
