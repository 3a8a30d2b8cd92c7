// A gray label over a large amount of money.
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import Text from '../common/Text';

const AmountStat = ({ label, amount, color }) => (
  <View
    accessible
    role="group"
    style={styles.stat}
    aria-label={`${label}: ${formatMoney(amount)}`}
  >
    <Text variant="secondary">{label}</Text>
    <Text variant="title" color={color}>
      {formatMoney(amount)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  // Sized by content, so in a wrapping row a long amount moves down instead of breaking.
  stat: { minWidth: '45%' },
});

export default AmountStat;
