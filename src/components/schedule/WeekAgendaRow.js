// One appointment in the week list: its start time beside a tinted block.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPOINTMENT_TYPE_LABELS } from '../../../domain/appointments';
import { formatClockTime } from '../../../domain/appointmentText';
import { getFirstName } from '../../../domain/names';
import { spacing } from '../../constants/theme';
import Text from '../common/Text';
import AppointmentBlock from './AppointmentBlock';

const WeekAgendaRow = ({ appointment, assignee, timeZone, onOpen }) => {
  const { type, address, startAt } = appointment;
  const detail = [
    APPOINTMENT_TYPE_LABELS[type],
    assignee && getFirstName(assignee.name),
    address,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.time}>
        {formatClockTime(startAt, timeZone)}
      </Text>
      <AppointmentBlock
        appointment={appointment}
        detail={detail}
        onOpen={onOpen}
        style={styles.block}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  time: { minWidth: 68 },
  block: { flex: 1, paddingVertical: 6 },
});

export default memo(WeekAgendaRow);
