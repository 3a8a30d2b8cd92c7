// The week as a list of collapsible days. The current week's past days start collapsed.
import xor from 'lodash-es/xor.js';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/names';
import { cardSurface, spacing } from '../../constants/theme';
import { useRecordsById } from '../../hooks/useRecords';
import AppointmentRow from '../appointments/AppointmentRow';
import WeekDayHeading from './WeekDayHeading';

const INITIAL_ROW_COUNT = 6;
// SectionList counts a header and a footer cell for every section.
const CELLS_PER_HEADING = 2;

const listPastDates = (days, today) => {
  const dates = days.map(day => day.date);
  return dates.includes(today) ? dates.filter(date => date < today) : [];
};

/** Counts the cells of about one screenful. */
const countInitialCells = sections => {
  let headingCount = 0;
  let rowCount = 0;
  for (const { data } of sections) {
    headingCount += 1;
    rowCount += data.length;
    if (rowCount >= INITIAL_ROW_COUNT) {
      break;
    }
  }
  return headingCount * CELLS_PER_HEADING + INITIAL_ROW_COUNT - 1;
};

const WeekAgenda = ({ days, today, assigneeId, onBook }) => {
  const usersById = useRecordsById('users');
  const [collapsedDates, setCollapsedDates] = useState(() =>
    listPastDates(days, today),
  );
  const sections = useMemo(
    () =>
      days.map(({ date, appointments }) => ({
        key: date,
        count: appointments.length,
        data: collapsedDates.includes(date) ? [] : appointments,
      })),
    [days, collapsedDates],
  );

  const renderHeading = ({ section: { key: date, count } }) => (
    <WeekDayHeading
      date={date}
      count={count}
      isToday={date === today}
      isExpanded={!collapsedDates.includes(date)}
      onToggle={() => setCollapsedDates(xor(collapsedDates, [date]))}
      onBook={() => onBook({ date })}
    />
  );

  const renderAppointment = ({ item: appointment }) => {
    const assigneeName =
      !assigneeId && getFirstName(usersById[appointment.assigneeId].name);
    return (
      <View style={styles.row}>
        <AppointmentRow
          appointment={appointment}
          detail={[assigneeName, appointment.address]
            .filter(Boolean)
            .join(' · ')}
        />
      </View>
    );
  };

  return (
    <View style={styles.card}>
      <SectionList
        stickySectionHeadersEnabled
        sections={sections}
        renderSectionHeader={renderHeading}
        renderItem={renderAppointment}
        initialNumToRender={countInitialCells(sections)}
        windowSize={5}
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
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default WeekAgenda;
