// A pill that is filled when active.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({ label, trailingIcon, isActive = false, ...touchableProps }) => {
  const color = isActive ? 'onFill' : 'body';
  return (
    <Touchable
      aria-label={label}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          trailingIcon && styles.withIcon,
          isActive && styles.active,
        ]}
      >
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon ? (
          <Icon name={trailingIcon} size={18} color={color} />
        ) : null}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  withIcon: { paddingRight: spacing.sm },
  active: {
    backgroundColor: colors.actionFill,
    borderColor: colors.actionFill,
  },
  label: { flexShrink: 1 },
});

export default Chip;
