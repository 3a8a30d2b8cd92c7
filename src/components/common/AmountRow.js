// A label on the left and an amount of money on the right.
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import Row from './Row';
import Text from './Text';

const AmountRow = ({ label, amount, isTotal = false, color }) => (
  <Row wraps style={styles.row}>
    <Text variant={isTotal ? 'strong' : 'secondary'} style={styles.label}>
      {label}
    </Text>
    <Text variant={isTotal ? 'title' : 'label'} color={color}>
      {formatMoney(amount)}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0 },
  // The amount moves to its own line when it would leave the label less than this.
  label: { flexGrow: 1, flexBasis: '40%' },
});

export default AmountRow;
