// Says, above the oldest message shown, that earlier ones are loading or could not be loaded.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Button from '../common/Button';
import LoadingState from '../common/LoadingState';
import Text from '../common/Text';

const MessageHistoryStatus = ({
  history: { hasEarlierMessages, error, loadEarlierMessages },
}) => {
  if (!hasEarlierMessages) {
    return null;
  }
  if (!error) {
    return <LoadingState size="small" />;
  }
  return (
    <View style={styles.failure}>
      <Text variant="secondary">
        {error.code === 'unreachable'
          ? 'Earlier messages need a connection.'
          : 'Earlier messages didn’t load.'}
      </Text>
      <Button variant="text" label="Try again" onPress={loadEarlierMessages} />
    </View>
  );
};

const styles = StyleSheet.create({
  failure: { alignItems: 'center', paddingTop: spacing.md },
});

export default MessageHistoryStatus;
