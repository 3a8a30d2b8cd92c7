// Opens the quote `quoteId`, or starts one for `leadId`, optionally as a copy of `sourceQuoteId`.
import { useEffect, useState } from 'react';
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import StackScreen from '../../components/layout/StackScreen';
import QuoteEditor from '../../components/quotes/QuoteEditor';
import { useSyncStatus } from '../../hooks/useAccount';
import { useCachedRecord, useRecord } from '../../hooks/useRecords';
import { createId } from '../../utils/createId';

const QuoteBuilderScreen = ({ route: { params }, navigation }) => {
  const [newQuoteId] = useState(() => createId());
  const { quoteId = newQuoteId, leadId, sourceQuoteId } = params;
  const quote = useCachedRecord('quotes', quoteId);
  const isNew = Boolean(leadId) && !quote;
  const subject = useRecord(
    isNew ? 'leads' : 'quotes',
    isNew ? leadId : quoteId,
  );
  const source = useRecord('quotes', isNew && sourceQuoteId);
  // A new quote must not start from the built-in defaults while the price book is still loading.
  const { hasSynced, error: syncError } = useSyncStatus();

  // The link names the new quote from the start, so a reload after saving opens it.
  useEffect(() => {
    if (!params.quoteId) {
      navigation.setParams({ quoteId });
    }
  }, [navigation, params.quoteId, quoteId]);

  const canStartQuote =
    hasSynced && subject.record && (!sourceQuoteId || source.record);
  if (!quote && !canStartQuote) {
    const error = subject.error ?? source.error ?? syncError;
    return (
      <StackScreen title="Quote">
        {error ? (
          <ErrorState
            error={error}
            onRetry={source.error ? source.retry : subject.retry}
          />
        ) : (
          <LoadingState />
        )}
      </StackScreen>
    );
  }
  return (
    <QuoteEditor
      key={quoteId}
      quoteId={quoteId}
      quote={quote}
      lead={isNew ? subject.record : undefined}
      sourceQuote={source.record}
    />
  );
};

export default QuoteBuilderScreen;
