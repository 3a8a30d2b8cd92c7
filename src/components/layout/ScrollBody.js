// A scrolling stack of cards with the standard padding and gaps.
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

const ScrollBody = ({ bottomInset = 0, ...scrollProps }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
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
