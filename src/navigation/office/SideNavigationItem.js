// One destination in the side navigation.
import { StyleSheet } from 'react-native';
import Badge from '../../components/common/Badge';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';

const SideNavigationItem = ({
  title,
  icon,
  unreadCount = 0,
  isActive,
  onPress,
}) => (
  <Touchable
    aria-label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
    aria-current={isActive && 'page'}
    style={[styles.item, isActive && styles.active]}
    onPress={onPress}
  >
    <Icon name={icon} color={isActive ? 'action' : 'secondary'} />
    <Text
      variant="label"
      color={isActive ? 'action' : 'body'}
      style={styles.title}
    >
      {title}
    </Text>
    {unreadCount > 0 && <Badge tone="red" label={unreadCount} />}
  </Touchable>
);

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  active: { backgroundColor: colors.surfaceTint },
  title: { flex: 1 },
});

export default SideNavigationItem;
