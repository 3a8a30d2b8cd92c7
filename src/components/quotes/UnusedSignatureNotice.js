// A signature that conflicts with the stored quote, for the user to decide on, or one that was set aside.
import { formatMoney } from '../../../domain/numbers';
import { SIGNATURE_CONFLICT_MESSAGES } from '../../../domain/quoteSigning';
import { formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { useOnlineCall } from '../../hooks/useWrites';
import { confirmAction } from '../../services/feedback';
import { resolveSignatureConflict } from '../../services/quoteService';
import Button from '../common/Button';
import Notice from '../common/Notice';

const CONFIRMATIONS_BY_DECISION = {
  accept: {
    title: 'Use the signed version?',
    message:
      'The job is created for what was signed. Any other changes to this quote are kept as a new draft.',
    confirmLabel: 'Create the job',
  },
  dismiss: {
    title: 'Set the signature aside?',
    message:
      'The quote stays as it is now. The signed copy stays on file, so let the customer know.',
    confirmLabel: 'Set aside',
  },
};

const UnusedSignatureNotice = ({ quote, signature }) => {
  const { timeZone } = useCompany();
  const callOnline = useOnlineCall();
  const openDocument = useOpenDocument();
  const [openSignedCopy, isOpening] = useAction(() =>
    openDocument(
      `/quotes/${quote.id}/signatures/${signature.id}/pdf`,
      `${quote.number}-signed.pdf`,
    ),
  );
  const [submitDecision] = useAction(async decision => {
    if (await confirmAction(CONFIRMATIONS_BY_DECISION[decision])) {
      await callOnline(
        resolveSignatureConflict,
        quote.id,
        signature.id,
        decision,
      );
    }
  });
  const isUndecided = signature.state === 'conflict';
  const explanation = isUndecided
    ? SIGNATURE_CONFLICT_MESSAGES[signature.conflictReason]
    : 'That signature was set aside.';

  return (
    <Notice
      tone={isUndecided ? 'amber' : 'gray'}
      icon="draw-pen"
      message={`${signature.signerName} signed for ${formatMoney(signature.total)} on ${formatInstant(signature.signedAt, timeZone)}. ${explanation}`}
    >
      {isUndecided && quote.status !== 'accepted' && (
        <Button
          label="Use the signed version"
          onPress={() => submitDecision('accept')}
        />
      )}
      {isUndecided && (
        <Button
          label={`Keep the quote at ${formatMoney(quote.total)}`}
          variant="secondary"
          onPress={() => submitDecision('dismiss')}
        />
      )}
      <Button
        label="See what was signed"
        variant="text"
        isBusy={isOpening}
        onPress={openSignedCopy}
      />
    </Notice>
  );
};

export default UnusedSignatureNotice;
