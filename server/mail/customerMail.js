// Mail to a company's customers: it carries the company's details and counts against its mail limit.
import { getLogoPath } from '../../domain/company.js';
import { formatCompanyDetails } from '../pages/companyDetails.js';
import { queueMail } from './queueMail.js';

/** Takes the arguments of queueMail. */
export const queueCustomerMail = (context, content, options) => {
  const { company, config } = context;
  const logoPath = getLogoPath(company);
  return queueMail(
    context,
    {
      ...content,
      logoUrl: logoPath && `${config.publicUrl}${logoPath}`,
      footer: formatCompanyDetails(company),
      isToCustomer: true,
    },
    options,
  );
};
