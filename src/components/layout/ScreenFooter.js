// The bar fixed at the bottom of a pushed screen. Toasts appear above it.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { registerFooter } from '../../services/feedback';

const ScreenFooter = ({ bottomInset, children }) => {
  const [size, onLayout] = useLayoutSize();
  useFocusEffect(useCallback(() => registerFooter(size), [size]));
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default ScreenFooter;
