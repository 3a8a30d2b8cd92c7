// A labelled button.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'action',
  text: 'action',
  dangerText: 'danger',
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.actionFill },
  danger: { backgroundColor: colors.dangerFill },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.action,
  },
  text: { paddingHorizontal: spacing.sm },
  dangerText: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
