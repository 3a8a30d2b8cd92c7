// The week on a wide screen: a row per person and a column per day. Rows are drawn on demand.
import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import { useDeferredValue, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatDate } from '../../../domain/time';
import { cardSurface, colors, spacing } from '../../constants/theme';
import { useRecords } from '../../hooks/useRecords';
import Text from '../common/Text';
import WeekGridRow, { NAME_COLUMN_WIDTH } from './WeekGridRow';

const ROWS_PER_BATCH = 2;

/** A null `assigneeId` shows the whole team. */
const WeekGrid = ({ days, today, assigneeId, onOpen, onBook }) => {
  const allUsers = useRecords('users');
  // The toolbar answers a tap first, and quick taps on Next week skip the weeks between.
  const deferredDays = useDeferredValue(days);
  const gridDays = useMemo(
    () =>
      deferredDays.map(({ date, appointments }) => ({
        date,
        title: formatDate(date, 'ddd, MMM D'),
        isToday: date === today,
        appointmentsByUserId: groupBy(appointments, 'assigneeId'),
      })),
    [deferredDays, today],
  );
  const hasRow = ({ id, active }) =>
    assigneeId
      ? id === assigneeId
      : active || gridDays.some(day => day.appointmentsByUserId[id]);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {gridDays.map(({ date, title, isToday }) => (
          <Text
            key={date}
            variant="label"
            color={isToday ? 'onFill' : 'title'}
            style={[styles.dayTitle, isToday && styles.today]}
          >
            {title}
          </Text>
        ))}
      </View>
      <FlatList
        data={sortBy(allUsers.filter(hasRow), 'name')}
        renderItem={({ item: user }) => (
          <WeekGridRow
            user={user}
            days={gridDays}
            onOpen={onOpen}
            onBook={onBook}
          />
        )}
        initialNumToRender={ROWS_PER_BATCH}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={2}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flex: 1,
    marginBottom: spacing.md,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    paddingLeft: NAME_COLUMN_WIDTH,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  dayTitle: { flex: 1, paddingVertical: spacing.sm, textAlign: 'center' },
  today: { backgroundColor: colors.actionFill },
});

export default WeekGrid;
