// A job's balance and what is due now, over a bar that shows how much has been paid.
import { StyleSheet, View } from 'react-native';
import {
  clampToZero,
  isNegative,
  isPositive,
  negateAmount,
} from '../../../domain/jobLedger';
import { formatMoney } from '../../../domain/numbers';
import { spacing } from '../../constants/theme';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Text from '../common/Text';
import AmountStat from './AmountStat';

const BalanceSummary = ({
  job: { balance, dueNow, paidTotal, contractTotal },
}) => (
  <>
    {isNegative(balance) ? (
      <AmountStat
        label="Refund owed"
        amount={negateAmount(balance)}
        color="danger"
      />
    ) : (
      <Row wraps gap="md">
        <AmountStat label="Balance" amount={balance} />
        <AmountStat
          label="Due now"
          amount={clampToZero(dueNow)}
          color={isPositive(dueNow) ? 'warning' : 'title'}
        />
      </Row>
    )}
    <View style={styles.progress}>
      <ProgressBar
        label="Paid"
        fraction={isPositive(balance) ? paidTotal / contractTotal : 1}
      />
      <Text variant="secondary">
        {formatMoney(paidTotal)} paid of {formatMoney(contractTotal)}
      </Text>
    </View>
  </>
);

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});

export default BalanceSummary;
