// The mark on the page color, matching the native launch screen. Children go below the mark.
import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import BrandMark from '../common/BrandMark';

const LaunchScreen = ({ children }) => (
  <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
    <BrandMark size={96} />
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
});

export default LaunchScreen;
