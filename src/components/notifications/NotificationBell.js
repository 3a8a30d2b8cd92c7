// The header button that opens the notification list and counts the unseen ones.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useUnseenNotifications } from '../../hooks/useNotifications';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

const MAX_SHOWN_COUNT = 99;

const NotificationBell = () => {
  const navigation = useNavigation();
  const count = useUnseenNotifications().length;
  const countText = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;
  return (
    <IconButton
      isOnHeader
      icon="bell-outline"
      label={count > 0 ? `Notifications, ${countText} new` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {count > 0 && (
        <View style={styles.pill}>
          <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.3}>
            {countText}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: spacing.xl,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
});

export default NotificationBell;
