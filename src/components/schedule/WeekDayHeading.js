// A day's heading in the week list. It collapses the day, and its plus button books on it.
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../domain/time';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const WeekDayHeading = ({
  date,
  count,
  isToday,
  isExpanded,
  onToggle,
  onBook,
}) => {
  const title = formatDate(date, isToday ? '[Today], MMM D' : 'dddd, MMM D');
  const isFree = count === 0;
  return (
    <Row gap="xs" style={styles.heading}>
      <Touchable
        aria-expanded={isFree ? undefined : isExpanded}
        onPress={isFree ? onBook : onToggle}
        style={styles.toggle}
      >
        <Text
          variant="strong"
          color={isToday ? 'action' : 'title'}
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant="secondary">
          {isFree ? 'Free' : formatCount(count, 'visit')}
        </Text>
        {!isFree && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      </Touchable>
      <IconButton
        icon="plus"
        color="action"
        label={`Book ${title}`}
        onPress={onBook}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  heading: {
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  toggle: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1 },
});

export default WeekDayHeading;
