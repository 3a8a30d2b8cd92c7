// A small label, dark on a tint. `tone` is a key of the theme's tones.
import mapValues from 'lodash-es/mapValues.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';

const Badge = ({ label, tone = 'gray', icon }) => (
  <View style={[styles.badge, toneStyles[tone].badge]}>
    {icon ? (
      <Icon name={icon} size={14} color={tones[tone].foreground} />
    ) : null}
    <Text variant="caption" style={[styles.label, toneStyles[tone].label]}>
      {label}
    </Text>
  </View>
);

const toneStyles = mapValues(tones, ({ foreground, background }) =>
  StyleSheet.create({
    badge: { backgroundColor: background },
    label: { color: foreground },
  }),
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.largeCard,
  },
  label: { flexShrink: 1 },
});

export default memo(Badge);
