// The header button that opens the notification list and counts the unseen ones.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useUnseenNotifications } from '../../hooks/useNotifications';
import CountPill from '../common/CountPill';
import IconButton from '../common/IconButton';

const NotificationBell = () => {
  const navigation = useNavigation();
  const count = useUnseenNotifications().length;
  return (
    <IconButton
      isOnHeader
      icon="bell-outline"
      label={count > 0 ? `Notifications, ${count} new` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountPill count={count} style={styles.pill} />
    </IconButton>
  );
};

const styles = StyleSheet.create({
  pill: { top: -spacing.xs, right: -spacing.xs },
});

export default NotificationBell;
