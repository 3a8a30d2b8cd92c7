// What a user can do with a saved quote.
import { useNavigation } from '@react-navigation/native';
import { buildQuoteMessage } from '../../domain/quotes';
import { confirmAction, showToast } from '../services/feedback';
import { createQuoteLink, sendQuote } from '../services/quoteService';
import { useAccount } from './useAccount';
import { useLinkHandOff } from './useLinkHandOff';
import { useOpenDocument } from './useOpenDocument';
import { useOnlineCall, useSubmitWrite } from './useWrites';

export const useQuoteActions = () => {
  const navigation = useNavigation();
  const { api, outbox, recordStore, synchronizer } = useAccount();
  const callOnline = useOnlineCall();
  const submitWrite = useSubmitWrite();
  const handOffLink = useLinkHandOff();
  const openDocument = useOpenDocument();
  const findLead = quote => recordStore.getState().leads?.[quote.leadId];

  const shareLink = async quote => {
    const { url } = await createQuoteLink(api, quote.id);
    await handOffLink({
      url,
      phone: findLead(quote)?.phone,
      message:
        quote.status === 'sent'
          ? buildQuoteMessage(quote)
          : `Here is your quote ${quote.number}.`,
    });
  };

  // The server freezes the photos that it knows to be shared, so changes to them must arrive too.
  const waitForQueuedWrites = async quote => {
    const { photos } = recordStore.getState();
    const photoEntries = outbox.store
      .getState()
      .entries.filter(({ type, recordId }) => {
        const photo = photos?.[recordId];
        return (
          photo?.leadId === quote.leadId &&
          (photo.isShared || type !== 'photo.upload')
        );
      });
    await outbox.waitUntilSent(quote.id);
    for (const { recordId } of photoEntries) {
      await outbox.waitUntilSent(recordId);
    }
  };

  const deliverQuote = async quote => {
    await waitForQueuedWrites(quote);
    return callOnline(sendQuote, quote);
  };

  const sendToCustomer = async quote => {
    const sentQuote = await deliverQuote(quote).catch(cause => {
      throw cause.code === 'unreachable'
        ? new Error('Saved, but not sent. Send it when you have signal.', {
            cause,
          })
        : cause;
    });
    if (sentQuote.isMailed) {
      showToast(`Quote sent to ${quote.customerName}`);
    } else {
      await shareLink(sentQuote);
    }
  };

  const askToDecline = async ({ id, leadId, customerName }) => {
    const isConfirmed = await confirmAction({
      title: 'Mark this quote declined?',
      message: `${customerName} won’t be able to sign it unless you send it again. The lead stays open.`,
      confirmLabel: 'Yes, declined',
      isDestructive: true,
    });
    if (isConfirmed) {
      const at = new Date().toISOString();
      await submitWrite('quote.decline', { id, leadId, at });
    }
  };

  const openPdf = async quote => {
    await waitForQueuedWrites(quote);
    await synchronizer.sync();
    const { id, number } = recordStore.getState().quotes[quote.id];
    await openDocument(`/quotes/${id}/pdf`, `${number}.pdf`);
  };

  return {
    sendToCustomer,
    shareLink,
    askToDecline,
    openPdf,
    openLead: ({ leadId }) => navigation.navigate('LeadDetail', { leadId }),
    startSigning: quote =>
      navigation.navigate('QuoteSigning', { quoteId: quote.id }),
    startCopy: (quote, leadId = quote.leadId) =>
      navigation.push('QuoteBuilder', { leadId, sourceQuoteId: quote.id }),
  };
};
