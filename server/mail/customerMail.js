// Mail to a company's customers: signed with its details, and counted against its daily limit.
import { formatPhone } from '../../domain/phones.js';
import { queueMail } from './queueMail.js';

/** Takes the arguments of queueMail. */
export const queueCustomerMail = (context, content, options) => {
  const { name, phone, licenseNumber } = context.company;
  const footer = [
    name,
    phone && formatPhone(phone),
    licenseNumber && `License ${licenseNumber}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return queueMail(
    context,
    { ...content, footer, isToCustomer: true },
    options,
  );
};
