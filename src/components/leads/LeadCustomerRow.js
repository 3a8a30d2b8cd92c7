// The customer that a lead belongs to, or the customers that it may be.
import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../hooks/useRecords';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';

const MAX_SUGGESTION_COUNT = 2;

const describeMatch = (lead, { name, address, phone }) =>
  `Same ${phone && phone === lead.phone ? 'phone' : 'e-mail'} as your customer ${name}${address ? ` at ${address}` : ''}`;

const LeadCustomerRow = ({ lead, suggestedCustomers, onLink }) => {
  const navigation = useNavigation();
  const { customerId } = lead;
  const { record: linkedCustomer } = useRecord('customers', customerId);
  if (customerId) {
    return (
      <ListRow
        icon="home-account"
        title="Customer history"
        detail={
          linkedCustomer?.name === lead.name ? null : linkedCustomer?.name
        }
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
    );
  }
  return suggestedCustomers.slice(0, MAX_SUGGESTION_COUNT).map(customer => (
    <Notice
      key={customer.id}
      icon="home-account"
      message={describeMatch(lead, customer)}
    >
      <Button
        variant="secondary"
        label={`Link to ${customer.name}`}
        onPress={() => onLink(customer.id)}
      />
    </Notice>
  ));
};

export default LeadCustomerRow;
