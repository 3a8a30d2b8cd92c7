// A lead's quotes. It is absent until there is one, because the lead's main button creates the first.
import { useNavigation } from '@react-navigation/native';
import { formatQuoteDate, getQuoteTitle } from '../../../domain/quotes';
import { useCompany } from '../../hooks/useAccount';
import { useQuoteList } from '../../hooks/useQuoteList';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorState from '../common/ErrorState';
import PriceLine from './PriceLine';
import QuoteBadges from './QuoteBadges';

const LeadQuotesCard = ({ lead }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const list = useQuoteList({ leadId: lead.id });
  const hasFailed = Boolean(list.error) && !list.isDeviceOnly;
  if (list.items.length === 0 && !hasFailed) {
    return null;
  }
  return (
    <Card title="Quotes">
      {list.items.map(quote => (
        <PriceLine
          key={quote.id}
          title={getQuoteTitle(quote)}
          detail={formatQuoteDate(quote, timeZone)}
          badges={<QuoteBadges quote={quote} />}
          amount={quote.total}
          onPress={() =>
            navigation.navigate('QuoteBuilder', { quoteId: quote.id })
          }
        />
      ))}
      {list.matchCount > list.items.length && (
        <Button label="Show earlier" variant="text" onPress={list.loadMore} />
      )}
      {hasFailed && <ErrorState error={list.error} onRetry={list.refresh} />}
    </Card>
  );
};

export default LeadQuotesCard;
