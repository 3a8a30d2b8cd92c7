// Says where a quote stands with its customer, when the status badge alone does not.
import { formatDate } from '../../../domain/time';
import Button from '../common/Button';
import Notice from '../common/Notice';

const QuoteStatusNotice = ({ quote, isExpired, renewalDate, onRenew }) => {
  if (isExpired && quote.supersededAt) {
    return (
      <Notice
        tone="amber"
        message="This expired when another quote for the lead was accepted. Give it a new date to offer it as extra work."
      />
    );
  }
  if (isExpired) {
    return (
      <Notice
        tone="amber"
        icon="calendar-alert"
        message="This quote’s date has passed. It needs a new one before it can be sent or accepted."
      >
        <Button
          label={`Extend to ${formatDate(renewalDate)}`}
          variant="secondary"
          onPress={onRenew}
        />
      </Notice>
    );
  }
  if (quote.declineReason) {
    return (
      <Notice tone="amber" message={`Declined: “${quote.declineReason}”`} />
    );
  }
  return (
    quote.status === 'draft' &&
    quote.revision > 0 && (
      <Notice
        message={`${quote.customerName} still sees the last version you sent. Send this one to replace it.`}
      />
    )
  );
};

export default QuoteStatusNotice;
