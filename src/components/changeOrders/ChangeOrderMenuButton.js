// A change order's menu: PDF, Edit and Withdraw.
import { useNavigation } from '@react-navigation/native';
import {
  describeChangeOrder,
  isChangeOrderEditable,
} from '../../../domain/changeOrders';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import { useSubmitWrite } from '../../hooks/useWrites';
import { confirmAction, showActionMenu } from '../../services/feedback';
import IconButton from '../common/IconButton';

const ChangeOrderMenuButton = ({ changeOrder }) => {
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const submitWrite = useSubmitWrite();
  const openDocument = useOpenDocument();
  const { id } = changeOrder;
  const label = describeChangeOrder(changeOrder);
  const isEditable = isChangeOrderEditable(changeOrder);

  const openPdf = async () => {
    await outbox.waitUntilSent(id);
    await openDocument(`/change-orders/${id}/pdf`, `${label}.pdf`);
  };

  const withdrawChangeOrder = async () => {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this change order?',
      message: 'It can no longer be signed or edited.',
      confirmLabel: 'Withdraw it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitWrite('changeOrder.withdraw', { id });
    }
  };

  const [showMenu] = useAction(() =>
    showActionMenu(label, [
      { label: 'Open PDF', icon: 'file-pdf-box', onPress: openPdf },
      isEditable && {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () =>
          navigation.navigate('ChangeOrderEditor', { changeOrderId: id }),
      },
      isEditable && {
        label: 'Withdraw',
        icon: 'cancel',
        isDestructive: true,
        onPress: withdrawChangeOrder,
      },
    ]),
  );

  return (
    <IconButton icon="dots-vertical" label="More actions" onPress={showMenu} />
  );
};

export default ChangeOrderMenuButton;
