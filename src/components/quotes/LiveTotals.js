// The totals of the form as it stands. `preview` comes from previewQuote.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TIER_LABELS } from '../../../domain/quoteTiers';
import { calculateQuote } from '../../../domain/quoteTotals';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import AmountRow from '../common/AmountRow';
import Row from '../common/Row';
import Text from '../common/Text';

const MIN_DETAIL_WINDOW_HEIGHT = 600;

const LiveTotals = ({ preview: { quote, message } }) => {
  const { height, fontScale } = useWindowDimensions();
  // The keyboard, a short window or large text leaves room for the total alone.
  const showsDetail =
    !useKeyboardVisible() && height / fontScale >= MIN_DETAIL_WINDOW_HEIGHT;
  if (!quote) {
    return (
      <View role="group" aria-label="Totals">
        {showsDetail && (
          <Text variant="secondary" numberOfLines={1}>
            {message}
          </Text>
        )}
        <Row style={styles.pendingTotal}>
          <Text variant="strong">Total</Text>
          <Text variant="title">—</Text>
        </Row>
      </View>
    );
  }
  const { subtotal, tax, total } = calculateQuote(quote);
  const totalLabel =
    quote.alternatives.length > 0
      ? `Total for ${TIER_LABELS[quote.tier]}`
      : 'Total';
  return (
    <View role="group" aria-label="Totals">
      {showsDetail && <AmountRow label="Subtotal" amount={subtotal} />}
      {showsDetail && total !== subtotal && (
        <AmountRow label="Tax" amount={tax} />
      )}
      <AmountRow isTotal label={totalLabel} amount={total} />
    </View>
  );
};

const styles = StyleSheet.create({
  pendingTotal: { justifyContent: 'space-between' },
});

export default LiveTotals;
