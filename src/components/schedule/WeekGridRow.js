// One person's week. The free part of each day books that person on that day.
// Keys are indexes, so that changing week updates the views instead of mounting new ones.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPOINTMENT_TYPE_LABELS } from '../../../domain/appointments';
import { formatClockTime } from '../../../domain/appointmentText';
import { colors, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import AppointmentBlock from './AppointmentBlock';

export const NAME_COLUMN_WIDTH = 120;

const WeekGridRow = ({ user, days, onOpen, onBook }) => {
  const { timeZone } = useCompany();
  return (
    <View role="group" aria-label={user.name} style={styles.row}>
      <Text variant="label" color="title" style={styles.name}>
        {user.name}
      </Text>
      {days.map(({ date, title, isToday, appointmentsByUserId }, dayIndex) => (
        <View key={dayIndex} style={[styles.cell, isToday && styles.today]}>
          {appointmentsByUserId[user.id]?.map((appointment, index) => (
            <AppointmentBlock
              key={index}
              appointment={appointment}
              detail={`${formatClockTime(appointment.startAt, timeZone)} · ${APPOINTMENT_TYPE_LABELS[appointment.type]}`}
              onOpen={onOpen}
            />
          ))}
          {user.active && (
            <Touchable
              aria-label={`Book ${user.name} on ${title}`}
              onPress={() => onBook({ date, assigneeId: user.id })}
              style={styles.freeSpace}
            />
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { width: NAME_COLUMN_WIDTH, padding: spacing.md },
  cell: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  today: { backgroundColor: colors.surfaceTint },
  freeSpace: { flexGrow: 1, minHeight: 44 },
});

export default memo(WeekGridRow);
