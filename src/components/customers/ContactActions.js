// Call, Message and Schedule for a lead or a customer. `target` is `{ leadId }` or `{ customerId }`.
import { useNavigation } from '@react-navigation/native';
import { useCallContact } from '../../hooks/useCallContact';
import { useOpenThread } from '../../hooks/useOpenThread';
import ActionTile from '../common/ActionTile';
import Columns from '../common/Columns';

const ContactActions = ({ contact: { name, phone }, target, onAddPhone }) => {
  const navigation = useNavigation();
  const callContact = useCallContact();
  const openThread = useOpenThread();
  return (
    <Columns minColumnWidth={76} gap="sm">
      {phone ? (
        <ActionTile
          icon="phone"
          label="Call"
          onPress={() => callContact({ ...target, name, phone })}
        />
      ) : (
        <ActionTile icon="phone-plus" label="Add phone" onPress={onAddPhone} />
      )}
      <ActionTile
        icon="message-text"
        label="Message"
        onPress={() => openThread(target)}
      />
      <ActionTile
        icon="calendar-plus"
        label="Schedule"
        onPress={() => navigation.navigate('AppointmentEditor', target)}
      />
    </Columns>
  );
};

export default ContactActions;
