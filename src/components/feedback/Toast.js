// A short message that dismisses itself. Only its action takes touches, so it never blocks a control.
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { dismissToast } from '../../services/feedback';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
// Clears a header or the tab bar.
const EDGE_OFFSET = 88;

const Toast = ({ toast, footerHeight = 0 }) => {
  const { message, isError, action } = toast;
  const insets = useSafeAreaInsets();
  const position = useKeyboardVisible()
    ? { top: insets.top + EDGE_OFFSET }
    : {
        bottom: Math.max(
          insets.bottom + EDGE_OFFSET,
          footerHeight + spacing.md,
        ),
      };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = () => {
    dismissToast();
    action.onPress();
  };

  return (
    <View style={[styles.container, position]}>
      <View
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, isError && styles.error]}
      >
        <Text variant="label" color="onFill" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="strong" color="onFill">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.dangerFill },
  message: {
    flexShrink: 1,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});

export default Toast;
