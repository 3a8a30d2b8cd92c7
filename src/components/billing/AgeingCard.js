// The total of the chosen Money owed list and, for invoices, how late it is.
import { StyleSheet } from 'react-native';
import { isPositive } from '../../../domain/jobLedger';
import { spacing } from '../../constants/theme';
import { useReceivables } from '../../hooks/useReceivables';
import AmountRow from '../common/AmountRow';
import Card from '../common/Card';

const AgeingCard = ({ owed, label }) => {
  const receivables = useReceivables();
  return (
    <Card style={[styles.card, receivables.isPending && styles.pending]}>
      <AmountRow isTotal label={label} amount={receivables[owed]} />
      {owed === 'invoiced' &&
        receivables.ageing.map((bucket, index) => (
          <AmountRow
            key={bucket.label}
            label={bucket.label}
            amount={bucket.amount}
            color={index > 0 && isPositive(bucket.amount) ? 'danger' : 'body'}
          />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  // Holds the card's place without showing its zeros.
  pending: { opacity: 0 },
});

export default AgeingCard;
