// Opens an appointment's job, lead or customer, when the user may see it.
import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';

const findParentLink = appointment => {
  const { jobId, leadId, customerId } = appointment;
  if (appointment.canOpenJob) {
    return { label: 'Open job', route: ['JobDetail', { jobId }] };
  }
  if (appointment.canOpenLead) {
    return { label: 'Open lead', route: ['LeadDetail', { leadId }] };
  }
  return appointment.canMessage && customerId
    ? { label: 'Open customer', route: ['CustomerDetail', { customerId }] }
    : null;
};

const AppointmentParentButton = ({ appointment }) => {
  const navigation = useNavigation();
  const link = findParentLink(appointment);
  return (
    link && (
      <Button
        variant="text"
        label={link.label}
        onPress={() => navigation.navigate(...link.route)}
      />
    )
  );
};

export default AppointmentParentButton;
