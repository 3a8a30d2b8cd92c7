// A job's payments and refunds. An owner taps one to void it.
import { useNavigation } from '@react-navigation/native';
import { getNetAmount, isRefund } from '../../../domain/jobLedger';
import {
  describePayment,
  PAYMENT_METHOD_LABELS,
} from '../../../domain/payments';
import { formatDate } from '../../../domain/time';
import { useIsOwner } from '../../hooks/useAccount';
import { useRecordsById } from '../../hooks/useRecords';
import { showActionMenu } from '../../services/feedback';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Text from '../common/Text';
import SyncBadge from '../sync/SyncBadge';
import MoneyRow from './MoneyRow';

const joinParts = parts => parts.filter(Boolean).join(' · ');

const PaymentsCard = ({ job }) => {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const usersById = useRecordsById('users');

  const showPaymentMenu = payment =>
    showActionMenu(describePayment(payment), [
      {
        label: `Void ${payment.kind}`,
        icon: 'cancel',
        isDestructive: true,
        onPress: () =>
          navigation.navigate('VoidEntry', {
            jobId: job.id,
            entryId: payment.id,
          }),
      },
    ]);

  return (
    <Card title="Payments">
      {job.payments.map(payment => (
        <MoneyRow
          key={payment.id}
          title={joinParts([
            isRefund(payment) && 'Refund',
            PAYMENT_METHOD_LABELS[payment.method],
            payment.reference,
          ])}
          detail={joinParts([
            formatDate(payment.paymentDate),
            usersById[payment.recordedById]?.name,
          ])}
          amount={getNetAmount(payment)}
          isStruckOut={Boolean(payment.voidedAt)}
          onPress={
            isOwner && !payment.voidedAt && !payment.isQueued
              ? () => showPaymentMenu(payment)
              : undefined
          }
        >
          {payment.isQueued && job.syncState && <SyncBadge record={job} />}
          {payment.voidedAt && <Badge label={`Void: ${payment.voidReason}`} />}
        </MoneyRow>
      ))}
      {job.payments.length === 0 && (
        <Text variant="secondary">
          No payments yet. You can record a deposit before any invoice.
        </Text>
      )}
    </Card>
  );
};

export default PaymentsCard;
