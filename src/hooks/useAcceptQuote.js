// Marking a quote accepted, with or without a signal.
import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../domain/numbers';
import { hasChoices } from '../../domain/quoteAcceptance';
import { calculateQuote, getDefaultSelection } from '../../domain/quoteTotals';
import { confirmAction, showToast } from '../services/feedback';
import { createId } from '../utils/createId';
import { useSubmitWrite } from './useWrites';

export const useAcceptQuote = () => {
  const navigation = useNavigation();
  const submitWrite = useSubmitWrite();

  const acceptQuote = async (quote, selection = getDefaultSelection(quote)) => {
    await submitWrite(
      'quote.accept',
      {
        id: quote.id,
        leadId: quote.leadId,
        customerId: createId(),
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
    const isConfirmed = await confirmAction({
      title: `Accepted for ${formatMoney(quote.total)}?`,
      message:
        'This wins the lead and creates the job. An accepted quote can’t be changed.',
      confirmLabel: 'Yes, accepted',
    });
    if (isConfirmed) {
      await acceptQuote(quote);
    }
  };

  return { acceptQuote, askToAcceptQuote };
};
