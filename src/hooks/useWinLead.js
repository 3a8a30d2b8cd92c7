// Choosing "Won" by hand asks which quote was accepted.
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash-es/orderBy.js';
import { formatMoney } from '../../domain/numbers';
import {
  getQuoteTitle,
  QUOTE_STATUS_LABELS,
  resolveQuoteStatus,
} from '../../domain/quotes';
import { showActionMenu } from '../services/feedback';
import { useAcceptQuote } from './useAcceptQuote';
import { useAccount } from './useAccount';
import { useToday } from './useToday';
import { useSubmitWrite } from './useWrites';

/** Returns `winLead(lead)`. */
export const useWinLead = () => {
  const navigation = useNavigation();
  const { recordStore } = useAccount();
  const today = useToday();
  const submitWrite = useSubmitWrite();
  const { askToAcceptQuote } = useAcceptQuote();

  const winWithQuote = (quote, status) => {
    if (status === 'accepted') {
      return submitWrite('lead.setStatus', {
        id: quote.leadId,
        status: 'won',
        at: new Date().toISOString(),
      });
    }
    return status === 'expired'
      ? navigation.navigate('QuoteBuilder', { quoteId: quote.id })
      : askToAcceptQuote(quote);
  };

  const toAction = quote => {
    const status = resolveQuoteStatus(quote, today);
    return {
      label: `${getQuoteTitle(quote)} · ${formatMoney(quote.total)}`,
      detail:
        status === 'expired'
          ? 'Expired. Give it a new date first.'
          : QUOTE_STATUS_LABELS[status],
      icon: 'file-document-outline',
      onPress: () => winWithQuote(quote, status),
    };
  };

  return lead => {
    const quotes = Object.values(recordStore.getState().quotes ?? {}).filter(
      quote => quote.leadId === lead.id,
    );
    return showActionMenu('Which quote was accepted?', [
      ...orderBy(quotes, 'createdAt', 'desc').map(toAction),
      {
        label: 'Create a quote',
        detail:
          quotes.length === 0 && 'A job starts from a quote. There’s none yet.',
        icon: 'plus',
        onPress: () => navigation.navigate('QuoteBuilder', { leadId: lead.id }),
      },
    ]);
  };
};
