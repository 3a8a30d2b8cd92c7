// A red count over the top right corner of an icon. The control's label must also state the count.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import Text from './Text';

const MAX_SHOWN_COUNT = 99;

const CountPill = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.pill, style]}>
      <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    minWidth: spacing.xl,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
});

export default CountPill;
