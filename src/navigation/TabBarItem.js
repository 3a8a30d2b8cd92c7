// One tab of the bottom bar.
import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import CountPill from '../components/common/CountPill';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { spacing } from '../constants/theme';

// iOS has no trait for a tab.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabBarItem = ({
  tab: { name, icon, activeIcon },
  isSelected,
  unreadCount = 0,
  onOpen,
}) => {
  const color = isSelected ? 'action' : 'secondary';
  return (
    <Touchable
      role={ROLE}
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      aria-selected={isSelected}
      // The label does not grow with large text, so iOS magnifies it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onOpen(name)}
      style={styles.item}
    >
      <Icon name={isSelected ? activeIcon : icon} size={24} color={color} />
      <Text variant="caption" color={color} allowFontScaling={false}>
        {name}
      </Text>
      <CountPill count={unreadCount} style={styles.pill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: {
    flex: 1,
    height: 63,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pill: { top: spacing.xs, left: '55%' },
});

export default memo(TabBarItem);
