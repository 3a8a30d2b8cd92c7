// A slim bar that says when the app is offline.
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useAccount';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';

const SyncStatusBar = () =>
  !useIsOnline() && (
    <Row role="status" style={styles.bar}>
      <Icon name="cloud-off-outline" size={18} color="onFill" />
      <Text variant="secondary" color="onFill">
        Offline
      </Text>
    </Row>
  );

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
});

export default SyncStatusBar;
