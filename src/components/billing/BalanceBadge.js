// The one thing to know about a job's money: due, refund owed, or paid in full.
import {
  isNegative,
  isPositive,
  negateAmount,
} from '../../../domain/jobLedger';
import { formatMoney } from '../../../domain/numbers';
import Badge from '../common/Badge';

const BalanceBadge = ({ job: { balance, dueNow, paidTotal } }) => {
  if (isNegative(balance)) {
    return (
      <Badge
        tone="red"
        label={`${formatMoney(negateAmount(balance))} refund owed`}
      />
    );
  }
  if (isPositive(dueNow)) {
    return <Badge tone="amber" label={`${formatMoney(dueNow)} due`} />;
  }
  return isPositive(paidTotal) && !isPositive(balance) ? (
    <Badge tone="green" icon="check" label="Paid in full" />
  ) : null;
};

export default BalanceBadge;
