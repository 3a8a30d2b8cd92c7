// A scrolling stack of cards with the standard padding and gaps.
import { useImperativeHandle } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from '../../constants/keyboard';
import { spacing } from '../../constants/theme';
import { useRevealFocusedField } from '../../hooks/useRevealFocusedField';

const ScrollBody = ({ ref, bottomInset = 0, ...scrollProps }) => {
  const scrollViewRef = useRevealFocusedField();
  useImperativeHandle(ref, () => scrollViewRef.current);
  return (
    <ScrollView
      ref={scrollViewRef}
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});

export default ScrollBody;
