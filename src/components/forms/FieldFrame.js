// A field's label above it, and its error or hint below.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import Text from '../common/Text';
import FieldError from './FieldError';

const FieldFrame = ({ label, error, hint, children }) => (
  <View style={styles.frame}>
    <Text variant="label">{label}</Text>
    {children}
    {error ? <FieldError message={error} /> : null}
    {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
  </View>
);

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});

export default FieldFrame;
