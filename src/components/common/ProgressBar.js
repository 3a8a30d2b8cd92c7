// A bar that fills as `fraction` goes from 0 to 1.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

const ProgressBar = ({ label, fraction }) => {
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: spacing.sm, backgroundColor: colors.accent },
});

export default ProgressBar;
