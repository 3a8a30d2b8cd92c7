// A quote's status and its menu. `runWithQuote(action)` calls `action` with the saved quote.
import { memo, useState } from 'react';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import { showActionMenu } from '../../services/feedback';
import IconButton from '../common/IconButton';
import ContactPickerModal from '../leads/ContactPickerModal';
import QuoteStatusBadge from './QuoteStatusBadge';

const QuoteHeaderActions = ({ quote, runWithQuote }) => {
  const { openLead, openPdf, shareLink, startCopy } = useQuoteActions();
  const [isPickingLead, setIsPickingLead] = useState(false);

  const openMenu = () =>
    showActionMenu('Quote options', [
      quote && {
        label: 'Open lead',
        icon: 'account-outline',
        onPress: () => openLead(quote),
      },
      {
        label: 'Open PDF',
        icon: 'file-pdf-box',
        onPress: () => runWithQuote(openPdf),
      },
      quote?.revision > 0 && {
        label: 'Text, share or copy the link',
        icon: 'link-variant',
        onPress: () => runWithQuote(shareLink),
      },
      {
        label: 'Copy this quote',
        icon: 'content-copy',
        onPress: () => runWithQuote(startCopy),
      },
      {
        label: 'Copy to another lead',
        icon: 'account-arrow-right-outline',
        onPress: () => runWithQuote(() => setIsPickingLead(true)),
      },
    ]);

  return (
    <>
      {quote && quote.status !== 'accepted' && (
        <QuoteStatusBadge quote={quote} />
      )}
      <IconButton
        icon="dots-vertical"
        label="Quote options"
        onPress={openMenu}
      />
      {isPickingLead && (
        <ContactPickerModal
          isLeadOnly
          onPick={({ lead }) => {
            setIsPickingLead(false);
            startCopy(quote, lead.id);
          }}
          onClose={() => setIsPickingLead(false)}
        />
      )}
    </>
  );
};

export default memo(QuoteHeaderActions);
