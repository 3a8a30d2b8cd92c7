// When an appointment is and whose, with Call, Message and Create quote for those who may use them.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatTimeRange } from '../../../domain/appointmentText';
import { formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useCallContact } from '../../hooks/useCallContact';
import { useOpenThread } from '../../hooks/useOpenThread';
import { useCachedRecord } from '../../hooks/useRecords';
import { showToast } from '../../services/feedback';
import ActionTile from '../common/ActionTile';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Text from '../common/Text';
import AppointmentBadges from './AppointmentBadges';

const AppointmentSummaryCard = ({ appointment }) => {
  const { leadId, customerId, contactName, phone, notes } = appointment;
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const assignee = useCachedRecord('users', appointment.assigneeId);
  const callContact = useCallContact();
  const openThread = useOpenThread();

  const actions = [
    phone && {
      icon: 'phone',
      label: 'Call',
      onPress: () =>
        callContact({
          phone,
          leadId,
          // The server logs a customer's call only for those who may see the customer.
          customerId: appointment.canMessage ? customerId : null,
          name: contactName,
        }),
    },
    appointment.canMessage && {
      icon: 'message-text',
      label: 'Message',
      onPress: () => openThread({ leadId, customerId }),
    },
    appointment.canOpenLead &&
      !appointment.jobId && {
        icon: 'file-document-edit',
        label: 'Create quote',
        onPress: () => navigation.navigate('QuoteBuilder', { leadId }),
      },
    // A quote belongs to a lead, so a customer's new project starts as one.
    appointment.canMessage &&
      !leadId && {
        icon: 'file-document-edit',
        label: 'Create quote',
        onPress: () => {
          navigation.navigate('LeadForm', { customerId });
          showToast('Save the project as a lead, then quote it');
        },
      },
  ].filter(Boolean);

  return (
    <Card>
      <View>
        <Text variant="title">{formatTimeRange(appointment, timeZone)}</Text>
        <Text color="secondary">
          {formatInstant(appointment.startAt, timeZone, 'dddd, MMMM D')} ·{' '}
          {assignee?.name}
        </Text>
        <AppointmentBadges appointment={appointment} />
      </View>
      {notes ? <Text selectable>{notes}</Text> : null}
      {actions.length > 0 && (
        <Columns minColumnWidth={88} gap="sm">
          {actions.map(action => (
            <ActionTile key={action.label} {...action} />
          ))}
        </Columns>
      )}
    </Card>
  );
};

export default AppointmentSummaryCard;
