// A quote's status today.
import {
  QUOTE_STATUS_LABELS,
  resolveQuoteStatus,
} from '../../../domain/quotes';
import { useToday } from '../../hooks/useToday';
import Badge from '../common/Badge';

const TONES_BY_STATUS = {
  draft: 'gray',
  sent: 'blue',
  accepted: 'green',
  declined: 'red',
  expired: 'amber',
};

const QuoteStatusBadge = ({ quote }) => {
  const status = resolveQuoteStatus(quote, useToday());
  return (
    <Badge label={QUOTE_STATUS_LABELS[status]} tone={TONES_BY_STATUS[status]} />
  );
};

export default QuoteStatusBadge;
