// Announces new notifications at the top of the screen. With several, it shows the latest and a count.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardSurface, colors, radii, spacing } from '../../constants/theme';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import NotificationIcon from './NotificationIcon';

const DISPLAY_DURATION_MS = 6000;

const NotificationBanner = ({
  notifications,
  onPress,
  onDismiss,
  onTimeout,
}) => {
  const { top } = useSafeAreaInsets();
  const { id, kind, title, body } = notifications.at(-1);
  const otherCount = notifications.length - 1;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(onTimeout, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, title, body, onTimeout]);

  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Row role="status" aria-label="New notification" style={styles.banner}>
        <Touchable
          aria-label="Open notification"
          accessibilityHint={`${title}. ${body}`}
          onPress={onPress}
          style={styles.content}
        >
          <NotificationIcon kind={kind} />
          <View style={styles.text}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {body ? (
              <Text variant="secondary" numberOfLines={2}>
                {body}
              </Text>
            ) : null}
            {otherCount > 0 && (
              <Text variant="label" color="action">
                and {otherCount} more
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss notification"
          color="secondary"
          onPress={onDismiss}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    ...cardSurface,
    width: '100%',
    maxWidth: 480,
    gap: 0,
    borderColor: colors.accent,
    borderRadius: radii.largeCard,
    boxShadow: `0 6px 20px -4px ${colors.scrim}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});

export default NotificationBanner;
