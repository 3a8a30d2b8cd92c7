// A notification's kind, as an icon on a tinted circle.
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import Icon from '../common/Icon';

export const KIND_APPEARANCES = {
  new_lead: { icon: 'account-plus-outline', tone: 'blue' },
  lead_assigned: { icon: 'account-arrow-left-outline', tone: 'blue' },
  customer_message: { icon: 'message-text-outline', tone: 'green' },
  message_failed: { icon: 'email-alert-outline', tone: 'red' },
  quote_answered: { icon: 'file-sign', tone: 'green' },
  appointment_reminder: { icon: 'alarm', tone: 'amber' },
  appointment_changed: { icon: 'calendar-sync-outline', tone: 'purple' },
  job_changed: { icon: 'hammer', tone: 'purple' },
  follow_up_due: { icon: 'phone-clock', tone: 'amber' },
  write_forwarded: { icon: 'share-outline', tone: 'amber' },
  write_refused: { icon: 'alert-circle-outline', tone: 'red' },
};
// A newer server can send a kind that this version of the app does not know.
const DEFAULT_APPEARANCE = { icon: 'bell-outline', tone: 'gray' };

const NotificationIcon = ({ kind }) => {
  const { icon, tone } = KIND_APPEARANCES[kind] ?? DEFAULT_APPEARANCE;
  return (
    <View style={[styles.circle, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={24} color={tones[tone].foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { padding: spacing.sm, borderRadius: radii.pill },
});

export default NotificationIcon;
