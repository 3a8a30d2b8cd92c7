// A day by the hour, with a line at the current time. Overlapping visits sit side by side.
import { memo, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  assignLanes,
  formatHour,
  listDayBlocks,
  listTimelineHours,
  toMinuteOfDay,
} from '../../../domain/scheduleLayout';
import { cardSurface, colors, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import Text from '../common/Text';
import PersonColumns, { COLUMN_HEADER_HEIGHT } from './PersonColumns';
import TimelineColumn from './TimelineColumn';

const GUTTER_WIDTH = 56;
const MIN_LANE_WIDTH = 96;
const MIN_COLUMN_WIDTH = 128;
const SHORT_BLOCK_MINUTES = 45;
// The taller scale keeps a short appointment a full touch target.
const HOUR_HEIGHTS = { regular: 64, tall: 96 };

const DayTimeline = ({ day, now, width, onOpen, onBook }) => {
  const { timeZone } = useCompany();
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);

  const blocks = listDayBlocks(day, timeZone);
  const isToday = now >= day.startAt && now < day.endAt;
  const nowMinute = isToday ? toMinuteOfDay(now, day, timeZone) : null;
  const hours = listTimelineHours(blocks, nowMinute);
  const hasShortBlock = blocks.some(
    block => block.endMinute - block.startMinute < SHORT_BLOCK_MINUTES,
  );
  const hourHeight =
    HOUR_HEIGHTS[hasShortBlock ? 'tall' : 'regular'] * fontScale;
  const toOffset = minute => (minute / 60 - hours[0]) * hourHeight;

  const gutterWidth = GUTTER_WIDTH * fontScale;
  const lanesWidth = width - gutterWidth;
  const isCrowded =
    new Set(day.appointments.map(({ assigneeId }) => assigneeId)).size > 1 &&
    assignLanes(blocks).some(
      ({ laneCount }) => laneCount * MIN_LANE_WIDTH * fontScale > lanesWidth,
    );
  const headerHeight = isCrowded ? COLUMN_HEADER_HEIGHT : 0;
  const Lanes = isCrowded ? PersonColumns : TimelineColumn;

  const scrollToFirstRelevantHour = () => {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const minute = nowMinute ?? blocks[0]?.startMinute ?? 0;
      const y = Math.max(toOffset(minute) - 2 * hourHeight, 0);
      scrollRef.current.scrollTo({ y, animated: false });
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToFirstRelevantHour}
      style={styles.card}
    >
      <View style={styles.timeline}>
        <View
          aria-hidden
          style={{ width: gutterWidth, paddingTop: headerHeight }}
        >
          {hours.map(hour => (
            <Text
              key={hour}
              variant="caption"
              style={[styles.hour, { height: hourHeight }]}
            >
              {formatHour(hour)}
            </Text>
          ))}
        </View>
        <View style={styles.lanes}>
          <Lanes
            blocks={blocks}
            hours={hours}
            hourHeight={hourHeight}
            width={lanesWidth}
            minColumnWidth={MIN_COLUMN_WIDTH * fontScale}
            onOpen={onOpen}
            onBook={(startTime, assigneeId) =>
              onBook({ date: day.date, startTime, assigneeId })
            }
          />
          {isToday && (
            <View
              role="img"
              aria-label="Current time"
              style={[
                styles.nowLine,
                { top: headerHeight + toOffset(nowMinute) },
              ]}
            />
          )}
        </View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  card: { ...cardSurface, marginBottom: spacing.md },
  timeline: { flexDirection: 'row', marginVertical: spacing.lg },
  hour: { top: -spacing.sm, paddingLeft: spacing.md },
  lanes: { flex: 1, marginRight: spacing.xs },
  nowLine: {
    position: 'absolute',
    left: -spacing.xs,
    right: 0,
    height: 2,
    backgroundColor: colors.dangerFill,
    pointerEvents: 'none',
  },
});

export default memo(DayTimeline);
