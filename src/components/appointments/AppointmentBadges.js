// An appointment's type, status and sync state.
import { StyleSheet } from 'react-native';
import {
  APPOINTMENT_STATUS_LABELS,
  APPOINTMENT_TYPE_LABELS,
} from '../../../domain/appointments';
import {
  APPOINTMENT_STATUS_TONES,
  APPOINTMENT_TYPE_TONES,
} from '../../constants/appointmentTones';
import { spacing } from '../../constants/theme';
import Badge from '../common/Badge';
import Row from '../common/Row';
import SyncBadge from '../sync/SyncBadge';

const AppointmentBadges = ({ appointment }) => (
  <Row wraps gap="xs" style={styles.badges}>
    <Badge
      label={APPOINTMENT_TYPE_LABELS[appointment.type]}
      tone={APPOINTMENT_TYPE_TONES[appointment.type]}
    />
    <Badge
      label={APPOINTMENT_STATUS_LABELS[appointment.status]}
      tone={APPOINTMENT_STATUS_TONES[appointment.status]}
    />
    <SyncBadge record={appointment} />
  </Row>
);

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});

export default AppointmentBadges;
