// Whether a material list has reached the supplier, and whether it has changed since.
import { formatDate, formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import Notice from '../common/Notice';

const describeOrder = (list, timeZone) => {
  const { supplierEmail, deliveryDate, mailState } = list;
  if (mailState === 'failed') {
    return {
      tone: 'red',
      icon: 'email-alert-outline',
      message: `The e-mail to ${supplierEmail} didn’t go through. Check the address and send it again.`,
    };
  }
  if (list.mailedVersion !== list.version) {
    return {
      tone: 'amber',
      icon: 'email-edit-outline',
      message: `The list has changed since it went to ${supplierEmail}.`,
    };
  }
  if (mailState === 'pending') {
    return {
      icon: 'email-fast-outline',
      message: `Sending to ${supplierEmail}…`,
    };
  }
  const delivery = deliveryDate
    ? `, for delivery by ${formatDate(deliveryDate, 'MMM D')}`
    : '';
  return {
    tone: 'green',
    icon: 'email-check-outline',
    message: `E-mailed to ${supplierEmail} on ${formatInstant(list.mailedAt, timeZone, 'MMM D')}${delivery}.`,
  };
};

const OrderStatusNotice = ({ list }) => {
  const { timeZone } = useCompany();
  return list.mailState && <Notice {...describeOrder(list, timeZone)} />;
};

export default OrderStatusNotice;
