// The badges of a quote in a list.
import { findSignature } from '../../../domain/quotes';
import Badge from '../common/Badge';
import SyncBadge from '../sync/SyncBadge';
import QuoteStatusBadge from './QuoteStatusBadge';

const QuoteBadges = ({ quote }) => (
  <>
    <QuoteStatusBadge quote={quote} />
    {quote.status !== 'accepted' && quote.alternatives.length > 0 && (
      <Badge label={`${quote.alternatives.length + 1} options`} tone="purple" />
    )}
    {findSignature(quote, 'conflict') && (
      <Badge label="Signature to review" tone="red" />
    )}
    <SyncBadge record={quote} />
  </>
);

export default QuoteBadges;
