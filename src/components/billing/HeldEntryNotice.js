// A payment or a signed change order from someone who has left the crew, for the user to decide on.
import { describeHeldEntry } from '../../../domain/heldEntries';
import { formatDate } from '../../../domain/time';
import { useIsOwner } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCachedRecord } from '../../hooks/useRecords';
import { useOnlineCall } from '../../hooks/useWrites';
import {
  confirmHeldEntry,
  dismissHeldEntry,
} from '../../services/billingService';
import { confirmAction } from '../../services/feedback';
import { confirmUnusualPayment } from '../../services/paymentWarning';
import ChangeOrderContent from '../changeOrders/ChangeOrderContent';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SignatureView from '../signatures/SignatureView';

const HeldEntryNotice = ({ job, entry }) => {
  const { id, senderId, payment, changeOrder } = entry;
  const isOwner = useIsOwner();
  const senderName = useCachedRecord('users', senderId)?.name;
  const callOnline = useOnlineCall();
  const [confirmEntry, isConfirming] = useAction(async () => {
    // The office may have recorded the same check by hand while this one was on the sender's device.
    if (!payment || (await confirmUnusualPayment(job, payment))) {
      await callOnline(confirmHeldEntry, job.id, id);
    }
  });
  const [dismissEntry] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Set the ${payment ? 'payment' : 'change order'} aside?`,
      message:
        'It won’t count toward the job, and only a line on the timeline will be left of it.',
      confirmLabel: 'Set aside',
      isDestructive: true,
    });
    if (isConfirmed) {
      await callOnline(dismissHeldEntry, job.id, id);
    }
  });
  const dateText = payment ? ` on ${formatDate(payment.paymentDate)}` : '';

  return (
    <Notice
      tone="amber"
      icon={payment ? 'cash-clock' : 'draw-pen'}
      message={`${describeHeldEntry(entry)}. ${senderName} took it${dateText}, and was off the crew when it arrived. It doesn’t count until you confirm it.`}
    >
      {changeOrder && (
        <>
          <ChangeOrderContent job={job} changeOrder={changeOrder} />
          <Card>
            <SignatureView signature={changeOrder.signature} />
          </Card>
        </>
      )}
      <Button
        label={payment ? 'Confirm payment' : 'Confirm change order'}
        isBusy={isConfirming}
        onPress={confirmEntry}
      />
      {isOwner && (
        <Button variant="secondary" label="Set aside" onPress={dismissEntry} />
      )}
    </Notice>
  );
};

export default HeldEntryNotice;
