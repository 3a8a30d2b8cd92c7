// A slim bar that says when the app is offline and how much is unsent. It opens the list of unsent changes.
import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useIsOnline, useSyncStatus } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUnsentEntries } from '../../hooks/useUnsentEntries';
import { StorageError } from '../../services/accountStorage';
import { formatCount } from '../../utils/formatCount';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// A write that is sent promptly must not make the bar flash.
const SLOW_SEND_THRESHOLD_MS = 2500;

const describeStatus = ({
  isOnline,
  isSendingSlowly,
  isStorageFull,
  pendingCount,
  failedCount,
}) => {
  if (failedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      isError: true,
      message: `${isOnline ? '' : 'Offline · '}${formatCount(failedCount, 'change')} not sent`,
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      message:
        pendingCount > 0
          ? `Offline · ${formatCount(pendingCount, 'change')} waiting to send`
          : 'Offline',
    };
  }
  if (isStorageFull) {
    return {
      icon: 'harddisk-remove',
      isError: true,
      message: 'Device storage is full. Free some space to work offline.',
    };
  }
  return isSendingSlowly && pendingCount > 0
    ? {
        icon: 'cloud-upload-outline',
        message: `Sending ${formatCount(pendingCount, 'change')}`,
      }
    : null;
};

const SyncStatusBar = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const entries = useUnsentEntries();
  const failedCount = entries.filter(entry => entry.state === 'failed').length;
  const status = describeStatus({
    isOnline: useIsOnline(),
    isSendingSlowly: useDebouncedValue(
      entries.length > 0,
      SLOW_SEND_THRESHOLD_MS,
    ),
    isStorageFull: useSyncStatus().error instanceof StorageError,
    pendingCount: entries.length - failedCount,
    failedCount,
  });
  if (!status) {
    return null;
  }

  const style = [styles.bar, status.isError && styles.error];
  const content = (
    <>
      <Icon name={status.icon} size={18} color="onFill" />
      <Text variant="secondary" color="onFill" style={styles.message}>
        {status.message}
      </Text>
    </>
  );
  return entries.length > 0 && route.name !== 'UnsentChanges' ? (
    <Touchable
      hitSlop={spacing.sm}
      style={style}
      onPress={() => navigation.navigate('UnsentChanges')}
    >
      {content}
      <Icon name="chevron-right" size={18} color="onFill" />
    </Touchable>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  error: { backgroundColor: colors.dangerFill },
  message: { flex: 1 },
});

export default SyncStatusBar;
