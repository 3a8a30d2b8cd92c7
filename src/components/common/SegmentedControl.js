// A switch between a few options, all of them visible.
import { StyleSheet, View } from 'react-native';
import {
  colors,
  fonts,
  radii,
  spacing,
  TOUCH_TARGET,
} from '../../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

const SegmentedControl = ({ label, value, options, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <View style={[styles.thumb, isSelected && styles.selected]}>
            <Text
              variant="label"
              color={isSelected ? 'onFill' : 'body'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.actionFill },
  label: { fontFamily: fonts.semiBold, textAlign: 'center' },
});

export default SegmentedControl;
