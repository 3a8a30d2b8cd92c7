// Warns while the form's phone or e-mail is typed that a lead or customer already has it.
import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import { contactFields, LEAD_STATUS_LABELS } from '../../../domain/leads';
import { parseOrNull } from '../../../domain/parseOrNull';
import { useContactMatches } from '../../hooks/useContactMatches';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';

const MAX_ROW_COUNT = 3;

const DuplicateNotice = ({ name, noun, ownIds }) => {
  const navigation = useNavigation();
  const [{ value }] = useField(name);
  const { leads, customers } = useContactMatches({
    [name]: parseOrNull(contactFields[name], value),
  });
  const isOwnRecord = ({ id, customerId }) =>
    ownIds.some(ownId => ownId && [id, customerId].includes(ownId));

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
  ].filter(match => !isOwnRecord(match.record));

  return matches.length === 0 ? null : (
    <Notice
      tone="amber"
      icon="account-alert-outline"
      message={`You already have someone with this ${noun}.`}
    >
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

export default DuplicateNotice;
