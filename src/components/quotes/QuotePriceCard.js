// The lines and totals of a quote. `view` comes from presentQuote.
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import AmountRow from '../common/AmountRow';
import Card from '../common/Card';
import Text from '../common/Text';
import PriceLine from './PriceLine';

const QuotePriceCard = ({ view }) => (
  <Card title="Price">
    <View>
      {view.lines.map((line, index) => (
        <PriceLine key={index} {...line} />
      ))}
    </View>
    <View style={styles.summary}>
      {view.summaryRows.map(row => (
        <AmountRow key={row.label} {...row} />
      ))}
    </View>
    {view.warranty ? (
      <Text variant="secondary">Warranty: {view.warranty}</Text>
    ) : null}
  </Card>
);

const styles = StyleSheet.create({
  summary: {
    paddingTop: spacing.md,
    gap: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default QuotePriceCard;
