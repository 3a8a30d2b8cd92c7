// A row of the quote list: customer, total, date and status. It opens the quote.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/numbers';
import { formatQuoteDate } from '../../../domain/quotes';
import { spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import TitleRow from '../common/TitleRow';
import QuoteBadges from './QuoteBadges';

const QuoteCard = ({ quote }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  return (
    <Card
      onPress={() => navigation.navigate('QuoteBuilder', { quoteId: quote.id })}
      style={styles.card}
    >
      <TitleRow title={quote.customerName}>
        <Text variant="strong">{formatMoney(quote.total)}</Text>
      </TitleRow>
      <Text variant="secondary" numberOfLines={1}>
        {[quote.number ?? 'New quote', quote.address]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Row wraps gap="xs">
        <QuoteBadges quote={quote} />
        <Text variant="secondary" style={styles.date}>
          {formatQuoteDate(quote, timeZone)}
        </Text>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  date: { marginLeft: 'auto' },
});

export default memo(QuoteCard);
