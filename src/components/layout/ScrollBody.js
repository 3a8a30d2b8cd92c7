// A scrolling stack of cards with the standard padding and gaps.
import { ScrollView, StyleSheet } from 'react-native';
import { KEYBOARD_SCROLL_PROPS } from '../../constants/keyboard';
import { spacing } from '../../constants/theme';
import { useRevealFocusedField } from '../../hooks/useRevealFocusedField';

const ScrollBody = ({ bottomInset = 0, ...scrollProps }) => (
  <ScrollView
    ref={useRevealFocusedField()}
    {...KEYBOARD_SCROLL_PROPS}
    contentContainerStyle={[
      styles.content,
      { paddingBottom: bottomInset + spacing.lg },
    ]}
    {...scrollProps}
  />
);

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});

export default ScrollBody;
