// A scrolling stack of cards with the standard padding and gaps.
import { useImperativeHandle } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
  // With the default basis, the content would be laid out twice: once only to measure it.
  body: { flexBasis: 0 },
  content: { padding: spacing.lg, gap: spacing.md },
});

export default ScrollBody;
