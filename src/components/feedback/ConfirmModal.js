// A question with a confirm and a cancel button.
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import Button from '../common/Button';
import Text from '../common/Text';

const ConfirmModal = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  respond,
}) => (
  <Modal
    transparent
    statusBarTranslucent
    aria-label={title}
    onRequestClose={() => respond(false)}
  >
    <View style={styles.scrim}>
      <View style={styles.dialog}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <ScrollView style={styles.message}>
          <Text>{message}</Text>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => respond(true)}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => respond(false)}
        />
      </View>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: spacing.xl,
    gap: spacing.sm,
    borderRadius: radii.largeCard,
    backgroundColor: colors.surface,
  },
  message: { flexGrow: 0, marginBottom: spacing.sm },
});

export default ConfirmModal;
