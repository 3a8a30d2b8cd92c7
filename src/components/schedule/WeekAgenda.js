// The week as a list: each day's heading, then its appointments.
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/names';
import { formatDate } from '../../../domain/time';
import { cardSurface, colors, spacing } from '../../constants/theme';
import { useRecordsById } from '../../hooks/useRecords';
import { formatCount } from '../../utils/formatCount';
import AppointmentRow from '../appointments/AppointmentRow';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';

// An empty week is seven headers and seven footers.
const INITIAL_CELL_COUNT = 14;

const WeekAgenda = ({ days, today, assigneeId, onBook }) => {
  const usersById = useRecordsById('users');
  const sections = useMemo(
    () =>
      days.map(({ date, appointments }) => ({ key: date, data: appointments })),
    [days],
  );

  const renderDayHeading = ({ section: { key: date, data } }) => {
    const title = formatDate(date, 'dddd, MMM D');
    return (
      <Row style={styles.heading}>
        <Text
          role="heading"
          aria-level={2}
          variant="strong"
          color={date === today ? 'action' : 'title'}
          style={styles.title}
        >
          {date === today ? formatDate(date, '[Today], MMM D') : title}
        </Text>
        <Text variant="secondary">
          {data.length > 0 ? formatCount(data.length, 'visit') : 'Free'}
        </Text>
        <IconButton
          icon="plus"
          color="action"
          label={`Book ${title}`}
          onPress={() => onBook({ date })}
        />
      </Row>
    );
  };

  const renderAppointment = ({ item: appointment }) => (
    <View style={styles.row}>
      <AppointmentRow
        appointment={appointment}
        detail={
          assigneeId === null
            ? [
                getFirstName(usersById[appointment.assigneeId].name),
                appointment.address,
              ]
                .filter(Boolean)
                .join(' · ')
            : undefined
        }
      />
    </View>
  );

  return (
    <View style={styles.card}>
      <SectionList
        stickySectionHeadersEnabled
        sections={sections}
        renderSectionHeader={renderDayHeading}
        renderItem={renderAppointment}
        initialNumToRender={INITIAL_CELL_COUNT}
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
  heading: { paddingLeft: spacing.lg, backgroundColor: colors.surfaceTint },
  title: { flex: 1 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default WeekAgenda;
