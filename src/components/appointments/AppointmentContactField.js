// Who the appointment in the enclosing form is with: a picker, or a fixed name when `isLocked`.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Text from '../common/Text';
import PickerButton from '../forms/PickerButton';
import ContactPickerModal from '../leads/ContactPickerModal';

const AppointmentContactField = ({ contact, isLocked }) => {
  const navigation = useNavigation();
  const newLeadId = useRoute().params?.newLeadId;
  const { values, errors, touched, setValues } = useFormikContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  useEffect(() => {
    if (newLeadId) {
      setValues(currentValues => ({
        ...currentValues,
        leadId: newLeadId,
        customerId: null,
      }));
    }
  }, [newLeadId, setValues]);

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
          onAddLead={() =>
            navigation.navigate('LeadForm', { purpose: 'appointment' })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default AppointmentContactField;
