// Adds a customer, or edits `customerId`.
import { customerSchema } from '../../../domain/customers';
import Card from '../../components/common/Card';
import ContactFields from '../../components/customers/ContactFields';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import RecordLoader from '../../components/layout/RecordLoader';
import { useContactForm } from '../../hooks/useContactForm';

const CustomerForm = ({ customer, navigation }) => {
  const form = useContactForm({
    schema: customerSchema,
    record: customer,
    createWriteType: 'customer.create',
    updateWriteType: 'customer.update',
    onCreate: customerId =>
      navigation.replace('CustomerDetail', { customerId }),
  });
  return (
    <FormScreen
      title={customer ? 'Edit customer' : 'New customer'}
      form={form}
      submitLabel="Save customer"
    >
      <ContactFields ownIds={[customer?.id]} />
      <Card>
        <TextField
          name="notes"
          label="Notes"
          kind="multiline"
          hint="Only your team sees these."
        />
      </Card>
    </FormScreen>
  );
};

const CustomerFormScreen = ({ navigation, route }) =>
  route.params?.customerId ? (
    <RecordLoader
      collectionName="customers"
      id={route.params.customerId}
      title="Edit customer"
    >
      {customer => <CustomerForm customer={customer} navigation={navigation} />}
    </RecordLoader>
  ) : (
    <CustomerForm navigation={navigation} />
  );

export default CustomerFormScreen;
