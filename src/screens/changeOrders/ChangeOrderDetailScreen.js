// One change order, with Send and Sign in person until it is signed.
import { isChangeOrderEditable } from '../../../domain/changeOrders';
import ChangeOrderContent from '../../components/changeOrders/ChangeOrderContent';
import ChangeOrderMenuButton from '../../components/changeOrders/ChangeOrderMenuButton';
import ChangeOrderStatusBadge from '../../components/changeOrders/ChangeOrderStatusBadge';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import { withChangeOrder } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import SignatureView from '../../components/signatures/SignatureView';
import SyncBadge from '../../components/sync/SyncBadge';
import { useSendJobDocument } from '../../hooks/useSendJobDocument';
import { sendChangeOrder } from '../../services/billingService';

const ChangeOrderDetailScreen = ({ job, changeOrder, navigation }) => {
  const [sendToCustomer, isSending] = useSendJobDocument(job, sendChangeOrder);
  const { id, status, sentAt, declineReason, signature } = changeOrder;
  const canBeSigned =
    isChangeOrderEditable(changeOrder) && job.status !== 'cancelled';

  return (
    <StackScreen
      title={changeOrder.number ?? 'Change order'}
      subtitle={job.customerName}
      actions={<ChangeOrderMenuButton changeOrder={changeOrder} />}
      footer={
        canBeSigned && (
          <Columns>
            <Button
              variant="secondary"
              label={status === 'draft' ? 'Send link' : 'Send again'}
              isBusy={isSending}
              onPress={() => sendToCustomer(changeOrder)}
            />
            <Button
              label="Sign in person"
              onPress={() =>
                navigation.navigate('ChangeOrderSigning', { changeOrderId: id })
              }
            />
          </Columns>
        )
      }
    >
      {status === 'draft' && sentAt && (
        <Notice
          tone="amber"
          message="Edited since it was sent. Send it again so the customer can sign."
        />
      )}
      {status === 'declined' && declineReason && (
        <Notice tone="amber" message={`Their reason: ${declineReason}`} />
      )}
      <ChangeOrderContent job={job} changeOrder={changeOrder}>
        <Row wraps gap="xs">
          <ChangeOrderStatusBadge status={status} />
          <SyncBadge record={changeOrder} />
        </Row>
      </ChangeOrderContent>
      {signature && (
        <Card title="Signature">
          <SignatureView signature={signature} />
        </Card>
      )}
    </StackScreen>
  );
};

export default withChangeOrder(ChangeOrderDetailScreen, 'Change order');
