import { formatPhone } from '../../domain/phones.js';

/** The footer line of a company's pages and mail. */
export const formatCompanyDetails = ({ name, address, phone, licenseNumber }) =>
  [
    name,
    address,
    phone && formatPhone(phone),
    licenseNumber && `License ${licenseNumber}`,
  ]
    .filter(Boolean)
    .join(' · ');
