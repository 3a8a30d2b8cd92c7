// A scrolling stack of cards with the standard padding and gaps.
import { useImperativeHandle } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from '../../constants/keyboard';
import { spacing } from '../../constants/theme';
import { useRevealFocusedField } from '../../hooks/useRevealFocusedField';

const ScrollBody = ({ ref, bottomInset = 0, style, ...scrollProps }) => {
  const scrollViewRef = useRevealFocusedField();
  useImperativeHandle(ref, () => scrollViewRef.current);
  return (
    <ScrollView
      ref={scrollViewRef}
      {...KEYBOARD_SCROLL_PROPS}
      style={[styles.body, style]}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  // With the default basis, or in a browser's flex container, every change lays the content out twice.
  body: { flexBasis: 0, display: Platform.select({ web: 'block' }) },
  content: { padding: spacing.lg, gap: spacing.md },
});

export default ScrollBody;
