// A label on the left and an amount of money on the right.
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import Row from './Row';
import Text from './Text';

const AmountRow = ({ label, amount, isTotal = false, color }) => (
  <Row>
    <Text variant={isTotal ? 'strong' : 'secondary'} style={styles.label}>
      {label}
    </Text>
    <Text variant={isTotal ? 'title' : 'label'} color={color}>
      {formatMoney(amount)}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  label: { flex: 1 },
});

export default AmountRow;
