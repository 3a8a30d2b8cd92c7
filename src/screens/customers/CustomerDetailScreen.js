// One customer: contact details and their history with the company.
import { formatInstant } from '../../../domain/time';
import TimelineCard from '../../components/activity/TimelineCard';
import AppointmentsCard from '../../components/appointments/AppointmentsCard';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import ContactActions from '../../components/customers/ContactActions';
import ContactCard from '../../components/customers/ContactCard';
import CustomerHistory from '../../components/customers/CustomerHistory';
import BelowFold from '../../components/layout/BelowFold';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import SyncBadge from '../../components/sync/SyncBadge';
import { useCompany } from '../../hooks/useAccount';

const CustomerDetail = ({ customer, navigation }) => {
  const { timeZone } = useCompany();
  const target = { customerId: customer.id };
  const editCustomer = () => navigation.navigate('CustomerForm', target);

  return (
    <StackScreen
      title={customer.name}
      subtitle={`Customer since ${formatInstant(customer.createdAt, timeZone, 'MMM YYYY')}`}
      actions={<SyncBadge record={customer} />}
      footer={
        <Button
          icon="plus"
          label="New lead"
          onPress={() => navigation.navigate('LeadForm', target)}
        />
      }
    >
      <ContactCard
        contact={customer}
        action={
          <Button
            variant="text"
            label="Edit"
            aria-label="Edit customer"
            onPress={editCustomer}
          />
        }
      >
        <ContactActions
          contact={customer}
          target={target}
          onAddPhone={editCustomer}
        />
      </ContactCard>
      {customer.notes ? (
        <Card title="Notes">
          <Text selectable>{customer.notes}</Text>
        </Card>
      ) : null}
      <CustomerHistory customerId={customer.id} />
      <BelowFold>
        <AppointmentsCard customerId={customer.id} />
        <TimelineCard
          collectionName="customers"
          id={customer.id}
          dependsOn={['appointments']}
        />
      </BelowFold>
    </StackScreen>
  );
};

const CustomerDetailScreen = ({ navigation, route }) => (
  <RecordLoader
    collectionName="customers"
    id={route.params.customerId}
    title="Customer"
  >
    {customer => <CustomerDetail customer={customer} navigation={navigation} />}
  </RecordLoader>
);

export default CustomerDetailScreen;
