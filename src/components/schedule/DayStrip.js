// The seven days of a week. A dot marks those with appointments.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../domain/time';
import { colors, radii, spacing } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// Seven columns cannot hold larger text.
const MAX_FONT_SCALE = 1.4;

const DayStrip = ({ days, selectedDate, today, onSelect }) => (
  <View role="radiogroup" aria-label="Date" style={styles.strip}>
    {days.map(({ date, appointments }) => {
      const isSelected = date === selectedDate;
      const textProps = {
        color: isSelected ? 'onFill' : undefined,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
      };
      return (
        <Touchable
          key={date}
          role="radio"
          aria-checked={isSelected}
          aria-label={`${formatDate(date, 'dddd, MMMM D')}, ${formatCount(appointments.length, 'appointment')}`}
          onPress={() => onSelect(date)}
          style={[
            styles.day,
            date === today && styles.today,
            isSelected && styles.selected,
          ]}
        >
          <Text variant="caption" {...textProps}>
            {formatDate(date, 'ddd')}
          </Text>
          <Text variant="strong" {...textProps}>
            {formatDate(date, 'D')}
          </Text>
          <View
            style={[
              styles.dot,
              appointments.length > 0 &&
                (isSelected ? styles.selectedDot : styles.busyDot),
            ]}
          />
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginBottom: spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.page,
    borderRadius: radii.card,
  },
  today: { borderColor: colors.action },
  selected: {
    backgroundColor: colors.actionFill,
    borderColor: colors.actionFill,
  },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  busyDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onFill },
});

export default memo(DayStrip);
