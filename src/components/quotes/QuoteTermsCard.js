// A quote's validity and terms. `terms` comes from useQuoteTerms.
import { formatDate } from '../../../domain/time';
import Card from '../common/Card';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import Text from '../common/Text';

const QuoteTermsCard = ({ validUntil, terms: { record, error, retry } }) => (
  <Card title="Terms">
    <Text variant="secondary">
      This quote is good through {formatDate(validUntil)}.
    </Text>
    {record?.terms ? <Text>{record.terms}</Text> : null}
    {error && <ErrorState error={error} onRetry={retry} />}
    {!record && !error && <LoadingState />}
  </Card>
);

export default QuoteTermsCard;
