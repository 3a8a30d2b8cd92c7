// The quote as the customer reads and signs it on the estimator's phone. It needs no signal.
import { useMemo, useState } from 'react';
import { presentQuote } from '../../../domain/quotePresentation';
import { describeQuoteSite } from '../../../domain/quotes';
import { getDefaultSelection } from '../../../domain/quoteTotals';
import { signatureSchema } from '../../../domain/signatures';
import { toLocalDate } from '../../../domain/time';
import AmountRow from '../../components/common/AmountRow';
import Button from '../../components/common/Button';
import FormScreen from '../../components/forms/FormScreen';
import RecordLoader from '../../components/layout/RecordLoader';
import QuoteChoices from '../../components/quotes/QuoteChoices';
import QuotePhotosCard from '../../components/quotes/QuotePhotosCard';
import QuotePriceCard from '../../components/quotes/QuotePriceCard';
import QuoteScopeCard from '../../components/quotes/QuoteScopeCard';
import QuoteTermsCard from '../../components/quotes/QuoteTermsCard';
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
  // Null during the review. A photo shared after it must not become part of what is signed.
  const [reviewedPhotos, setReviewedPhotos] = useState(null);
  const step = reviewedPhotos ? 'signature' : 'review';
  const company = useCompany();
  const photos = useSharedPhotos(quote.leadId);
  const terms = useQuoteTerms(quote.termsId);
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
      await signQuote(quote, { photos: reviewedPhotos, selection, signature });
      showToast('Signed. Thank you!');
      onSigned();
    },
  });

  return (
    <FormScreen
      // Each step starts scrolled to the top.
      key={step}
      form={form}
      title={company.name}
      subtitle={describeQuoteSite(quote)}
      footer={
        <>
          <AmountRow isTotal label="Your total" amount={view.total} />
          {step === 'review' ? (
            <Button
              label="Continue to sign"
              disabled={!terms.record}
              onPress={() => setReviewedPhotos(photos)}
            />
          ) : (
            <Button
              label="Sign and accept"
              isBusy={form.isSubmitting}
              onPress={form.submit}
            />
          )}
        </>
      }
    >
      {step === 'review' ? (
        <>
          <QuotePhotosCard photos={photos} />
          <QuoteScopeCard notes={quote.notes} sections={view.sections} />
          {!isAccepted && (
            <QuoteChoices
              view={view}
              selection={selection}
              onChange={setSelection}
            />
          )}
          <QuotePriceCard view={view} />
          <QuoteTermsCard validUntil={quote.validUntil} terms={terms} />
        </>
      ) : (
        <>
          <SignatureFields notice={terms.record.cancellationNotice} />
          <Button
            label="Read the quote again"
            variant="text"
            onPress={() => setReviewedPhotos(null)}
          />
        </>
      )}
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
