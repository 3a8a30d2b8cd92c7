// The quote as the customer reads and signs it on the estimator's phone. It needs no signal.
import { useMemo, useState } from 'react';
import { presentQuote } from '../../../domain/quotePresentation';
import { describeQuoteSite } from '../../../domain/quotes';
import { getDefaultSelection } from '../../../domain/quoteTotals';
import { signatureSchema } from '../../../domain/signatures';
import { formatDate, toLocalDate } from '../../../domain/time';
import AmountRow from '../../components/common/AmountRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import Text from '../../components/common/Text';
import FormScreen from '../../components/forms/FormScreen';
import RecordLoader from '../../components/layout/RecordLoader';
import PhotoGrid from '../../components/photos/PhotoGrid';
import QuoteChoices from '../../components/quotes/QuoteChoices';
import QuotePriceCard from '../../components/quotes/QuotePriceCard';
import QuoteScopeCard from '../../components/quotes/QuoteScopeCard';
import SignatureFields from '../../components/signatures/SignatureFields';
import { useAcceptQuote } from '../../hooks/useAcceptQuote';
import { useCompany } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useQuoteTerms } from '../../hooks/usePricing';
import { useSharedPhotos } from '../../hooks/useSharedPhotos';
import { showToast } from '../../services/feedback';

const QuoteSigning = ({ initialQuote, onSigned }) => {
  // A colleague's edit must not change the page while the customer is reading it.
  const [quote] = useState(initialQuote);
  const [selection, setSelection] = useState(
    quote.selection ?? getDefaultSelection(quote),
  );
  const company = useCompany();
  const photos = useSharedPhotos(quote.leadId);
  const { record: terms, error, retry } = useQuoteTerms(quote.termsId);
  const { signQuote } = useAcceptQuote();
  const isAccepted = quote.status === 'accepted';
  const view = useMemo(
    () => presentQuote(quote, selection),
    [quote, selection],
  );

  const form = useForm({
    schema: signatureSchema,
    initialValues: signatureSchema.getDefault(),
    onSubmit: async signature => {
      const today = toLocalDate(new Date(), company.timeZone);
      if (!isAccepted && quote.validUntil < today) {
        throw new Error('This quote has expired. Give it a new date first.');
      }
      await signQuote(quote, { photos, selection, signature });
      showToast('Signed. Thank you!');
      onSigned();
    },
  });

  return (
    <FormScreen
      form={form}
      title={company.name}
      subtitle={describeQuoteSite(quote)}
      footer={
        <>
          <AmountRow isTotal label="Your total" amount={view.total} />
          <Button
            label="Sign and accept"
            disabled={!terms}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {photos.length > 0 && (
        <Card title="What we found">
          <PhotoGrid photoIds={photos.map(photo => photo.id)} />
        </Card>
      )}
      <QuoteScopeCard notes={quote.notes} sections={view.sections} />
      {!isAccepted && (
        <QuoteChoices
          view={view}
          selection={selection}
          onChange={setSelection}
        />
      )}
      <QuotePriceCard view={view} />
      <Card title="Terms">
        <Text variant="secondary">
          This quote is good through {formatDate(quote.validUntil)}.
        </Text>
        {terms?.terms ? <Text>{terms.terms}</Text> : null}
        {error && <ErrorState error={error} onRetry={retry} />}
        {!terms && !error && <LoadingState />}
      </Card>
      {terms && <SignatureFields notice={terms.cancellationNotice} />}
    </FormScreen>
  );
};

const QuoteSigningScreen = ({ route, navigation }) => (
  <RecordLoader collectionName="quotes" id={route.params.quoteId} title="Quote">
    {quote => (
      <QuoteSigning initialQuote={quote} onSigned={navigation.goBack} />
    )}
  </RecordLoader>
);

export default QuoteSigningScreen;
