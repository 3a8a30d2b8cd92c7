// Marking a quote accepted and signing it in person, with or without a signal.
import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../domain/numbers';
import { hasChoices } from '../../domain/quoteAcceptance';
import { calculateQuote, getDefaultSelection } from '../../domain/quoteTotals';
import { shownContentSchema } from '../../domain/quoteSigning';
import { validateInput } from '../../domain/validation';
import { confirmAction, showToast } from '../services/feedback';
import { createId } from '../utils/createId';
import { useAccount } from './useAccount';
import { useSubmitWrite } from './useWrites';

export const useAcceptQuote = () => {
  const navigation = useNavigation();
  const submitWrite = useSubmitWrite();
  const { recordStore } = useAccount();
  const findLead = quote => recordStore.getState().leads?.[quote.leadId];

  const buildSaleFields = quote => {
    const lead = findLead(quote);
    return {
      customerId: createId(),
      expectsOpenLead: Boolean(lead) && lead.status !== 'won',
    };
  };

  /** `quote` and `photos` must be exactly what the signer was shown. */
  const signQuote = (quote, { photos, selection, signature }) =>
    submitWrite('quote.sign', {
      id: quote.id,
      leadId: quote.leadId,
      sale: buildSaleFields(quote),
      signatureId: createId(),
      content: validateInput(shownContentSchema, { ...quote, photos }),
      selection,
      signature: { ...signature, signedAt: new Date().toISOString() },
    });

  const acceptQuote = async (quote, selection = getDefaultSelection(quote)) => {
    await submitWrite(
      'quote.accept',
      {
        id: quote.id,
        leadId: quote.leadId,
        sale: buildSaleFields(quote),
        selection,
        total: calculateQuote(quote, selection).total,
        at: new Date().toISOString(),
      },
      { waitForServer: true },
    );
    showToast('Quote accepted. The job is ready to schedule.');
  };

  /** Asks what the customer chose or, when the quote offers no choice, for confirmation. */
  const askToAcceptQuote = async quote => {
    if (hasChoices(quote)) {
      navigation.navigate('QuoteChoice', { quoteId: quote.id });
      return;
    }
    const outcome =
      findLead(quote)?.status === 'won'
        ? 'This lead is already won, so this adds another job.'
        : 'This wins the lead and creates the job.';
    const isConfirmed = await confirmAction({
      title: `Accepted for ${formatMoney(quote.total)}?`,
      message: `${outcome} An accepted quote can’t be changed.`,
      confirmLabel: 'Yes, accepted',
    });
    if (isConfirmed) {
      await acceptQuote(quote);
    }
  };

  return { acceptQuote, askToAcceptQuote, signQuote };
};
