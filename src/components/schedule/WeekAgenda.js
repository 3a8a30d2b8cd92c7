// The week as a list of collapsible days. The current week's past days start collapsed.
import xor from 'lodash-es/xor.js';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { cardSurface, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import { useRecordsById } from '../../hooks/useRecords';
import WeekAgendaRow from './WeekAgendaRow';
import WeekDayHeading from './WeekDayHeading';

const LINES_PER_SCREEN = 11;

const listPastDates = (days, today) => {
  const dates = days.map(day => day.date);
  return dates.includes(today) ? dates.filter(date => date < today) : [];
};

/** Counts the cells of one screenful: its headings and rows, plus SectionList's empty footer cells. */
const countInitialCells = sections => {
  let lineCount = 0;
  let footerCount = 0;
  for (const { data } of sections) {
    lineCount += 1 + data.length;
    footerCount += lineCount < LINES_PER_SCREEN ? 1 : 0;
  }
  return LINES_PER_SCREEN + footerCount;
};

const WeekAgenda = ({ days, today, assigneeId, onOpen, onBook }) => {
  const { timeZone } = useCompany();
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

  const renderAppointment = ({ item: appointment }) => (
    <WeekAgendaRow
      appointment={appointment}
      assignee={assigneeId ? null : usersById[appointment.assigneeId]}
      timeZone={timeZone}
      onOpen={onOpen}
    />
  );

  return (
    <View style={styles.card}>
      <SectionList
        stickySectionHeadersEnabled
        sections={sections}
        renderSectionHeader={renderHeading}
        renderItem={renderAppointment}
        initialNumToRender={countInitialCells(sections)}
        windowSize={3}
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
});

export default WeekAgenda;
