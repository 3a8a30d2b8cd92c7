// The Schedule tab: a day or a week, for the user, the team or one person.
import pickBy from 'lodash-es/pickBy.js';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate, toLocalDate } from '../../../domain/time';
import TimeZoneNotice from '../../components/appointments/TimeZoneNotice';
import FilterChip from '../../components/common/FilterChip';
import IconButton from '../../components/common/IconButton';
import Row from '../../components/common/Row';
import TabScreen from '../../components/layout/TabScreen';
import DayStrip from '../../components/schedule/DayStrip';
import DayTimeline from '../../components/schedule/DayTimeline';
import ScheduleLoadNotice from '../../components/schedule/ScheduleLoadNotice';
import ScheduleSwitches from '../../components/schedule/ScheduleSwitches';
import WeekAgenda from '../../components/schedule/WeekAgenda';
import WeekGrid from '../../components/schedule/WeekGrid';
import WeekNavigator from '../../components/schedule/WeekNavigator';
import { spacing } from '../../constants/theme';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useNow } from '../../hooks/useNow';
import { useActiveUsers } from '../../hooks/useRecords';
import { useScheduleWeek } from '../../hooks/useScheduleWeek';

const MIN_GRID_WIDTH = 760;

const ScheduleScreen = ({ navigation }) => {
  const { userId } = useAccount();
  const users = useActiveUsers();
  const now = useNow();
  const today = toLocalDate(now, useCompany().timeZone);
  const windowSize = useWindowDimensions();
  const [layoutSize, onLayout] = useLayoutSize();
  const { width } = layoutSize ?? windowSize;
  const [view, setView] = useState('day');
  const [scope, setScope] = useState('mine');
  const [personId, setPersonId] = useState(null);
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const date = chosenDate ?? today;
  const assigneeId = scope === 'mine' ? userId : personId;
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

  const WeekView = width >= MIN_GRID_WIDTH ? WeekGrid : WeekAgenda;

  return (
    <TabScreen
      title="Schedule"
      subtitle={formatDate(date, 'MMMM YYYY')}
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
        <View style={styles.controls}>
          <TimeZoneNotice />
          <ScheduleSwitches
            view={view}
            scope={scope}
            onChangeView={setView}
            onChangeScope={setScope}
          />
        </View>
        <Row wraps style={styles.navigation}>
          <WeekNavigator date={date} onChange={setChosenDate} />
          {scope === 'team' && (
            <FilterChip
              label="Person"
              value={personId}
              options={[
                { value: null, label: 'Everyone' },
                ...users.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              onChange={setPersonId}
            />
          )}
        </Row>
        {view === 'day' ? (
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
            key={`${days[0].date}:${assigneeId}`}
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
  controls: { gap: spacing.sm },
  navigation: { justifyContent: 'space-between', rowGap: 0 },
});

export default ScheduleScreen;
