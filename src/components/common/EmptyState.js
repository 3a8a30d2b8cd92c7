// An icon, a title, one line and a button that says what to do next.
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const EmptyState = ({ icon, title, message, actionLabel, onAction }) => (
  <View style={styles.container}>
    <View style={styles.iconCircle}>
      <Icon name={icon} size={32} color={tones.blue.foreground} />
    </View>
    <Text variant="heading" style={styles.centered}>
      {title}
    </Text>
    {message ? (
      <Text variant="secondary" style={styles.centered}>
        {message}
      </Text>
    ) : null}
    {onAction ? (
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  iconCircle: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.blue.background,
  },
  centered: { maxWidth: '100%', textAlign: 'center' },
  action: {
    minWidth: 160,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});

export default EmptyState;
