import { formatPhone } from '../../domain/phones.js';

const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

/** The footer of a company's pages and mail, in lines. */
export const formatCompanyDetails = ({ name, address, phone, licenseNumber }) =>
  joinPresent(
    [
      name,
      address,
      joinPresent(
        [
          phone && formatPhone(phone),
          licenseNumber && `License ${licenseNumber}`,
        ],
        ' · ',
      ),
    ],
    '\n',
  );
