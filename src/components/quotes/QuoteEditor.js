// The Quote Builder's form. It gives way to the read-only view once the quote is accepted.
import { memo, useMemo } from 'react';
import {
  describeQuoteSite,
  getQuoteTitle,
  resolveQuoteStatus,
} from '../../../domain/quotes';
import { previewQuote } from '../../../domain/quoteSchema';
import { useIsOnline } from '../../hooks/useAccount';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { STALE_QUOTE_MESSAGE, useQuoteForm } from '../../hooks/useQuoteForm';
import { useToday } from '../../hooks/useToday';
import Button from '../common/Button';
import Notice from '../common/Notice';
import FollowUpCard from '../followUps/FollowUpCard';
import FormScreen from '../forms/FormScreen';
import BelowFold from '../layout/BelowFold';
import { memoizeOnFields } from '../forms/memoizeOnFields';
import AcceptedQuote from './AcceptedQuote';
import CustomerDetailsCard from './CustomerDetailsCard';
import DiscountAndTaxCard from './DiscountAndTaxCard';
import LineItemsField from './LineItemsField';
import LiveTotals from './LiveTotals';
import MaterialCard from './MaterialCard';
import QuoteAnswerCard from './QuoteAnswerCard';
import QuoteHeaderActions from './QuoteHeaderActions';
import QuoteStatusNotice from './QuoteStatusNotice';
import QuoteSyncNotices from './QuoteSyncNotices';
import RoofCard from './RoofCard';
import SaveAndSendButtons from './SaveAndSendButtons';

const MemoizedFollowUpCard = memo(FollowUpCard);
const MemoizedLineItemsField = memoizeOnFields(LineItemsField, ['lineItems']);

const QuoteEditor = ({ quoteId, quote, lead, sourceQuote }) => {
  const { form, saveQuote, defaults, hasConflict, reloadForm } = useQuoteForm({
    quoteId,
    quote,
    lead,
    sourceQuote,
  });
  const today = useToday();
  const isOnline = useIsOnline();
  // The form starts from the stored quote, so the first frame does not need to validate it.
  const storedQuote = useIsFirstFrame() ? quote : undefined;
  const preview = useMemo(
    () => (storedQuote ? { quote: storedQuote } : previewQuote(form.values)),
    [storedQuote, form.values],
  );
  const status = quote ? resolveQuoteStatus(quote, today) : 'draft';
  if (status === 'accepted' && !form.dirty) {
    return <AcceptedQuote quote={quote} />;
  }

  const leadId = quote?.leadId ?? lead.id;
  const isExpired =
    form.values.validUntil < today || (status === 'expired' && !form.dirty);
  const answerCard = !isExpired && (
    <QuoteAnswerCard
      quote={quote}
      saveQuote={saveQuote}
      isSaving={form.isSubmitting}
    />
  );

  return (
    <FormScreen
      form={form}
      title={getQuoteTitle(quote)}
      subtitle={describeQuoteSite(
        quote ?? { ...lead, customerName: lead.name },
      )}
      actions={<QuoteHeaderActions quote={quote} runWithQuote={saveQuote} />}
      footer={
        <>
          <LiveTotals preview={preview} />
          <SaveAndSendButtons
            saveQuote={saveQuote}
            isSaving={form.isSubmitting}
            isUnchangedSinceSent={status === 'sent' && !form.dirty}
          />
        </>
      }
    >
      {hasConflict && (
        <Notice tone="red" message={STALE_QUOTE_MESSAGE}>
          <Button label="Reload" variant="secondary" onPress={reloadForm} />
        </Notice>
      )}
      {quote && <QuoteSyncNotices quote={quote} />}
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          message="You can save this and get it signed now. Sending needs signal."
        />
      )}
      {quote && (
        <QuoteStatusNotice
          quote={quote}
          isExpired={isExpired}
          renewalDate={defaults.validUntil}
          onRenew={() => form.setFieldValue('validUntil', defaults.validUntil)}
        />
      )}
      {status === 'sent' && answerCard}
      <RoofCard />
      {form.values.kind !== 'repair' && (
        <MaterialCard
          pricedProposal={
            form.values.alternatives.length > 0 ? preview.quote : null
          }
        />
      )}
      <BelowFold>
        <MemoizedLineItemsField />
        <DiscountAndTaxCard leadId={leadId} />
        <CustomerDetailsCard
          leadId={leadId}
          currentTermsId={defaults.termsId}
        />
        {status !== 'sent' && answerCard}
        {quote && <MemoizedFollowUpCard quoteId={quote.id} />}
      </BelowFold>
    </FormScreen>
  );
};

export default QuoteEditor;
