// The Quote Builder's fixed bar: live totals, Save Draft and Send.
import { useState } from 'react';
import { useIsOnline } from '../../hooks/useAccount';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import { showToast } from '../../services/feedback';
import Button from '../common/Button';
import Columns from '../common/Columns';
import LiveTotals from './LiveTotals';

const QuoteFooter = ({ form, preview, status }) => {
  const { sendToCustomer, shareLink } = useQuoteActions();
  const isOnline = useIsOnline();
  const [pressedVariant, setPressedVariant] = useState(null);
  const isUnchangedSinceSent = status === 'sent' && !form.dirty;

  const renderButton = ({ afterSave, variant, ...buttonProps }) => (
    <Button
      variant={variant}
      disabled={form.isSubmitting}
      isBusy={form.isSubmitting && pressedVariant === variant}
      onPress={async () => {
        setPressedVariant(variant);
        await form.submit(afterSave);
        setPressedVariant(null);
      }}
      {...buttonProps}
    />
  );

  return (
    <>
      <LiveTotals preview={preview} />
      <Columns>
        {renderButton(
          isUnchangedSinceSent
            ? {
                label: 'Share link',
                variant: 'secondary',
                afterSave: shareLink,
              }
            : {
                label: 'Save Draft',
                variant: 'secondary',
                afterSave: () => showToast('Quote saved'),
              },
        )}
        {renderButton({
          label: isUnchangedSinceSent ? 'Send again' : 'Send',
          variant: 'primary',
          icon: isOnline ? 'send' : 'cloud-off-outline',
          afterSave: sendToCustomer,
        })}
      </Columns>
    </>
  );
};

export default QuoteFooter;
