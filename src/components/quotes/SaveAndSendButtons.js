// The Quote Builder's main buttons.
import { memo, useState } from 'react';
import { useIsOnline } from '../../hooks/useAccount';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import { showToast } from '../../services/feedback';
import Button from '../common/Button';
import Columns from '../common/Columns';

const SaveAndSendButtons = ({ saveQuote, isSaving, isUnchangedSinceSent }) => {
  const { sendToCustomer, shareLink } = useQuoteActions();
  const isOnline = useIsOnline();
  const [pressedVariant, setPressedVariant] = useState(null);

  const renderButton = ({ afterSave, variant, ...buttonProps }) => (
    <Button
      variant={variant}
      disabled={isSaving}
      isBusy={isSaving && pressedVariant === variant}
      onPress={async () => {
        setPressedVariant(variant);
        await saveQuote(afterSave);
        setPressedVariant(null);
      }}
      {...buttonProps}
    />
  );

  return (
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
        label: isUnchangedSinceSent ? 'Resend' : 'Send',
        variant: 'primary',
        icon: isOnline ? 'send' : 'cloud-off-outline',
        afterSave: sendToCustomer,
      })}
    </Columns>
  );
};

export default memo(SaveAndSendButtons);
