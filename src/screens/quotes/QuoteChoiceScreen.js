// Marks a quote accepted with the tier and optional items that the customer chose.
import { useState } from 'react';
import { presentQuote } from '../../../domain/quotePresentation';
import { describeQuoteSite } from '../../../domain/quotes';
import { getDefaultSelection } from '../../../domain/quoteTotals';
import AmountRow from '../../components/common/AmountRow';
import Button from '../../components/common/Button';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import QuoteChoices from '../../components/quotes/QuoteChoices';
import QuotePriceCard from '../../components/quotes/QuotePriceCard';
import { useAcceptQuote } from '../../hooks/useAcceptQuote';
import { useAction } from '../../hooks/useAction';

const QuoteChoice = ({ initialQuote, onAccepted }) => {
  // The selection holds indexes into this version, so later edits must not replace it.
  const [quote] = useState(initialQuote);
  const [selection, setSelection] = useState(getDefaultSelection(quote));
  const { acceptQuote } = useAcceptQuote();
  const [submitChoice, isSubmitting] = useAction(async () => {
    await acceptQuote(quote, selection);
    onAccepted();
  });
  const view = presentQuote(quote, selection);
  return (
    <StackScreen
      title="What did they choose?"
      subtitle={describeQuoteSite(quote)}
      footer={
        <>
          <AmountRow isTotal label="Total" amount={view.total} />
          <Button
            label="Accept and create the job"
            isBusy={isSubmitting}
            onPress={submitChoice}
          />
        </>
      }
    >
      <QuoteChoices view={view} selection={selection} onChange={setSelection} />
      <QuotePriceCard view={view} />
    </StackScreen>
  );
};

const QuoteChoiceScreen = ({ route, navigation }) => (
  <RecordLoader collectionName="quotes" id={route.params.quoteId} title="Quote">
    {quote => (
      <QuoteChoice initialQuote={quote} onAccepted={navigation.goBack} />
    )}
  </RecordLoader>
);

export default QuoteChoiceScreen;
