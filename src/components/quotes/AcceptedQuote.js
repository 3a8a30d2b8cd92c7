// An accepted quote, which can be read but never changed.
import { useNavigation } from '@react-navigation/native';
import { presentQuote } from '../../../domain/quotePresentation';
import { describeQuoteSite, getQuoteTitle } from '../../../domain/quotes';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import Button from '../common/Button';
import StackScreen from '../layout/StackScreen';
import AcceptanceCard from './AcceptanceCard';
import QuoteHeaderActions from './QuoteHeaderActions';
import QuotePriceCard from './QuotePriceCard';
import QuoteScopeCard from './QuoteScopeCard';
import QuoteSyncNotices from './QuoteSyncNotices';

const AcceptedQuote = ({ quote }) => {
  const navigation = useNavigation();
  // A job has its quote's id. A member may see the quote and not the job.
  const { record: job } = useRecord('jobs', quote.id);
  const [runWithQuote] = useAction(action => action(quote));
  const view = presentQuote(quote, quote.selection);
  return (
    <StackScreen
      title={getQuoteTitle(quote)}
      subtitle={describeQuoteSite(quote)}
      actions={<QuoteHeaderActions quote={quote} runWithQuote={runWithQuote} />}
      footer={
        job && (
          <Button
            label="Open job"
            icon="hammer"
            onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
          />
        )
      }
    >
      <QuoteSyncNotices quote={quote} />
      <AcceptanceCard quote={quote} />
      <QuotePriceCard view={view} />
      <QuoteScopeCard notes={quote.notes} sections={view.sections} />
    </StackScreen>
  );
};

export default AcceptedQuote;
