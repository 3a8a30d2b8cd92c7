// Buttons under a message that has not reached the customer, with the reason when it failed.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Row from '../common/Row';
import Text from '../common/Text';

const MessageActions = ({ failureMessage, children }) => (
  <View style={styles.container}>
    {failureMessage ? (
      <Text variant="secondary" color="danger" style={styles.failure}>
        {failureMessage}
      </Text>
    ) : null}
    <Row wraps style={styles.buttons}>
      {children}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  // The buttons' touch targets already leave a gap below their labels.
  container: { marginBottom: -spacing.sm },
  failure: { marginTop: spacing.xs, textAlign: 'right' },
  buttons: { justifyContent: 'flex-end' },
});

export default MessageActions;
