// Retries every failed change, such as a batch of photos that timed out. Conflicts need their own answer.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import Button from '../common/Button';

const RetryAllButton = ({ entries }) => {
  const { outbox } = useAccount();
  const failedEntries = entries.filter(
    ({ state, error }) => state === 'failed' && error.status !== 409,
  );
  const [retryEntries] = useAction(() =>
    Promise.all(failedEntries.map(entry => outbox.retry(entry.id))),
  );
  return (
    failedEntries.length > 1 && (
      <View style={styles.container}>
        <Button
          variant="secondary"
          label={`Retry all ${failedEntries.length}`}
          onPress={retryEntries}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
});

export default RetryAllButton;
