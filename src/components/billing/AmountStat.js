// A gray label over a large amount of money.
import { View } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import Text from '../common/Text';

const AmountStat = ({ label, amount, color }) => (
  <View accessible role="group" aria-label={`${label}: ${formatMoney(amount)}`}>
    <Text variant="secondary">{label}</Text>
    <Text variant="title" color={color}>
      {formatMoney(amount)}
    </Text>
  </View>
);

export default AmountStat;
