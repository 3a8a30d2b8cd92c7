// A small label, dark on a tint. `tone` is a key of the theme's tones.
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';

const Badge = ({ label, tone = 'gray', icon }) => {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="caption" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default Badge;
