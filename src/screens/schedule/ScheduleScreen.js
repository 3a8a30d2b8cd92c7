// The Schedule tab: a day or a week, for the user, the team or one person.
import pickBy from 'lodash-es/pickBy.js';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate, toLocalDate } from '../../../domain/time';
import IconButton from '../../components/common/IconButton';
import TabScreen from '../../components/layout/TabScreen';
import DayStrip from '../../components/schedule/DayStrip';
import DayTimeline from '../../components/schedule/DayTimeline';
import ScheduleLoadNotice from '../../components/schedule/ScheduleLoadNotice';
import ScheduleToolbar from '../../components/schedule/ScheduleToolbar';
import WeekAgenda from '../../components/schedule/WeekAgenda';
import WeekGrid from '../../components/schedule/WeekGrid';
import { spacing } from '../../constants/theme';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useNow } from '../../hooks/useNow';
import { useScheduleWeek } from '../../hooks/useScheduleWeek';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';

const MIN_GRID_WIDTH = 760;
const DEFAULT_FILTERS = { view: 'day', scope: 'mine', personId: null };

const ScheduleScreen = ({ navigation }) => {
  const { userId } = useAccount();
  const timeZoneLabel = useTimeZoneLabel();
  const now = useNow();
  const today = toLocalDate(now, useCompany().timeZone);
  const windowSize = useWindowDimensions();
  const [layoutSize, onLayout] = useLayoutSize();
  const { width } = layoutSize ?? windowSize;
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const date = chosenDate ?? today;
  const assigneeId = filters.scope === 'mine' ? userId : filters.personId;
  const { days, ...loadState } = useScheduleWeek(date, assigneeId);

  const openAppointment = useCallback(
    ({ id }) => navigation.navigate('AppointmentDetail', { appointmentId: id }),
    [navigation],
  );
  const bookSlot = useCallback(
    slot =>
      navigation.navigate(
        'AppointmentEditor',
        pickBy({ ...slot, assigneeId: slot.assigneeId ?? assigneeId }),
      ),
    [navigation, assigneeId],
  );

  const isWide = width >= MIN_GRID_WIDTH;
  const WeekView = isWide ? WeekGrid : WeekAgenda;

  return (
    <TabScreen
      title="Schedule"
      subtitle={[formatDate(date, 'MMMM YYYY'), timeZoneLabel]
        .filter(Boolean)
        .join(' · ')}
      actions={
        <>
          {date !== today && (
            <IconButton
              isOnHeader
              icon="calendar-today"
              label="Go to today"
              onPress={() => setChosenDate(null)}
            />
          )}
          <IconButton
            isOnHeader
            icon="plus"
            label="New appointment"
            onPress={() => bookSlot({ date })}
          />
        </>
      }
    >
      <View onLayout={onLayout} style={styles.body}>
        <ScheduleToolbar
          filters={filters}
          date={date}
          isWide={isWide}
          onChangeFilters={setFilters}
          onChangeDate={setChosenDate}
        />
        {filters.view === 'day' ? (
          <>
            <DayStrip
              days={days}
              selectedDate={date}
              today={today}
              onSelect={setChosenDate}
            />
            <DayTimeline
              key={date}
              day={days.find(day => day.date === date)}
              now={now}
              width={width - 2 * spacing.lg}
              onOpen={openAppointment}
              onBook={bookSlot}
            />
          </>
        ) : (
          <WeekView
            // The list starts afresh each week; the grid keeps its scroll position.
            key={isWide ? 'grid' : days[0].date}
            days={days}
            today={today}
            assigneeId={assigneeId}
            onOpen={openAppointment}
            onBook={bookSlot}
          />
        )}
        <ScheduleLoadNotice result={loadState} />
      </View>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, padding: spacing.lg, paddingBottom: spacing.xs },
});

export default ScheduleScreen;
