// A centered spinner.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

const LoadingState = ({ size = 'large' }) => (
  <ActivityIndicator
    aria-label="Loading"
    size={size}
    color={colors.action}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});

export default LoadingState;
