// Shown when the app cannot start or render.
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import EmptyState from '../common/EmptyState';

const AppFailureScreen = ({ onRetry }) => (
  <View style={styles.screen}>
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="The work you saved is still on this device."
      actionLabel="Try again"
      onAction={onRetry}
    />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});

export default AppFailureScreen;
