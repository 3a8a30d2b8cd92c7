// A warning that lists matching customers and leads, each of which opens. Renders nothing without a match.
import { useNavigation } from '@react-navigation/native';
import { LEAD_STATUS_LABELS } from '../../../domain/leads';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';

const MAX_ROW_COUNT = 3;

const ContactMatchNotice = ({ message, customers = [], leads }) => {
  const navigation = useNavigation();
  const matches = [
    ...customers.map(customer => ({
      record: customer,
      kind: 'Customer',
      onOpen: () =>
        navigation.push('CustomerDetail', { customerId: customer.id }),
    })),
    ...leads.map(lead => ({
      record: lead,
      kind: `${LEAD_STATUS_LABELS[lead.status]} lead`,
      onOpen: () => navigation.push('LeadDetail', { leadId: lead.id }),
    })),
  ];

  return matches.length === 0 ? null : (
    <Notice tone="amber" icon="account-alert-outline" message={message}>
      <ListGroup>
        {matches.slice(0, MAX_ROW_COUNT).map(({ record, kind, onOpen }) => (
          <ListRow
            key={record.id}
            title={record.name}
            detail={[kind, record.address].filter(Boolean).join(' · ')}
            onPress={onOpen}
          />
        ))}
      </ListGroup>
    </Notice>
  );
};

export default ContactMatchNotice;
