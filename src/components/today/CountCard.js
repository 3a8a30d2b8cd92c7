// A count that opens its list.
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../domain/numbers';
import { radii, spacing } from '../../constants/theme';
import Card from '../common/Card';
import Text from '../common/Text';

const CountCard = ({ label, count, color, onPress }) => (
  <Card aria-label={`${label}: ${count}`} onPress={onPress} style={styles.card}>
    <Text variant="caption" style={styles.label}>
      {label}
    </Text>
    <Text variant="display" color={color}>
      {formatNumber(count)}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, borderRadius: radii.largeCard },
  label: { flexGrow: 1, textTransform: 'uppercase' },
});

export default CountCard;
