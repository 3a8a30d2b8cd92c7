// Who the appointment in the enclosing form is with: a picker, or a fixed name when `isLocked`.
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import Text from '../common/Text';
import PickerButton from '../forms/PickerButton';
import ContactPickerModal from '../leads/ContactPickerModal';

const AppointmentContactField = ({ contact, isLocked }) => {
  const { values, errors, touched, setValues } = useFormikContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const pickContact = ({ lead, customer }) => {
    setIsPickerOpen(false);
    setValues({
      ...values,
      leadId: lead?.id ?? null,
      customerId: customer?.id ?? null,
    });
  };

  if (isLocked) {
    return (
      <View>
        <Text variant="strong">{contact?.contactName}</Text>
        <Text variant="secondary">{contact?.address || 'No address yet'}</Text>
      </View>
    );
  }
  return (
    <>
      <PickerButton
        label="Customer or lead"
        icon="magnify"
        valueLabel={contact?.contactName}
        hint={contact?.address}
        error={touched.leadId ? errors.leadId : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ContactPickerModal
          onPick={pickContact}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default AppointmentContactField;
