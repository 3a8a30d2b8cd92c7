// One column of the day: a bookable slot per hour, under the appointments in their lanes.
import { StyleSheet, View } from 'react-native';
import {
  APPOINTMENT_STATUS_LABELS,
  APPOINTMENT_TYPE_LABELS,
} from '../../../domain/appointments';
import { formatTimeRange } from '../../../domain/appointmentText';
import { getFirstName } from '../../../domain/names';
import {
  assignLanes,
  formatHour,
  listFreeSlots,
} from '../../../domain/scheduleLayout';
import { toTimeOfMinute } from '../../../domain/scheduleTimes';
import { colors, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import { useRecordsById } from '../../hooks/useRecords';
import Touchable from '../common/Touchable';
import AppointmentBlock from './AppointmentBlock';

// A long appointment repeats its title, so that it keeps a name when its start scrolls out of view.
const MINUTES_PER_TITLE = 240;

const TimelineColumn = ({ blocks, hours, hourHeight, onOpen, onBook }) => {
  const { timeZone } = useCompany();
  const usersById = useRecordsById('users');
  const laneBlocks = assignLanes(blocks);
  const toOffset = minute => (minute / 60 - hours[0]) * hourHeight;

  const renderBlock = block => {
    const { appointment, startMinute, endMinute, laneIndex, laneCount } = block;
    const { id, type, status, contactName, assigneeId } = appointment;
    const detail = `${APPOINTMENT_TYPE_LABELS[type]} · ${getFirstName(usersById[assigneeId].name)}`;
    const frame = {
      top: toOffset(startMinute),
      height: toOffset(endMinute) - toOffset(startMinute),
      left: `${(100 * laneIndex) / laneCount}%`,
      width: `${100 / laneCount}%`,
    };
    return (
      <View key={id} style={[styles.frame, frame]}>
        <AppointmentBlock
          appointment={appointment}
          detail={detail}
          label={`${contactName}, ${detail}, ${formatTimeRange(appointment, timeZone)}, ${APPOINTMENT_STATUS_LABELS[status]}`}
          titleCount={Math.ceil((endMinute - startMinute) / MINUTES_PER_TITLE)}
          onOpen={onOpen}
          style={styles.block}
        />
      </View>
    );
  };

  return (
    <View style={{ height: hours.length * hourHeight }}>
      {listFreeSlots(hours, laneBlocks).map(({ hour, startMinute }) => (
        <Touchable
          key={hour}
          aria-label={`Book ${formatHour(hour)}`}
          onPress={() => onBook(toTimeOfMinute(startMinute))}
          style={[
            styles.slot,
            { top: toOffset(hour * 60), height: hourHeight },
          ]}
        />
      ))}
      {laneBlocks.map(renderBlock)}
    </View>
  );
};

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  frame: { position: 'absolute', paddingVertical: 1, paddingRight: spacing.xs },
  block: { flex: 1 },
});

export default TimelineColumn;
