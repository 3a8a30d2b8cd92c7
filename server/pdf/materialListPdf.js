// The material list as a supplier receives it. It holds no prices.
import { formatQuantity } from '../../domain/materials.js';
import { formatPhone } from '../../domain/phones.js';
import { formatDate, formatInstant } from '../../domain/time.js';
import { LONG_DATE_FORMAT, renderPdf } from './renderPdf.js';

export const describeMaterialTable = items => ({
  type: 'table',
  heading: 'Materials',
  columns: [{ label: 'Item' }, { label: 'Quantity', isNumeric: true }],
  rows: items.map(({ description, product, basis, quantity, unit }) => [
    {
      text: product ? `${description}: ${product}` : description,
      detail: basis,
    },
    formatQuantity(quantity, unit),
  ]),
});

export const renderMaterialListPdf = (context, job, list) => {
  const { company, user, now } = context;
  return renderPdf(context, {
    title: 'Material list',
    number: `PO ${job.scope.quoteNumber}`,
    facts: [
      { label: 'Deliver to', value: job.customerName, detail: job.address },
      {
        label: 'Deliver by',
        value:
          list.deliveryDate &&
          formatDate(list.deliveryDate, 'dddd, MMMM D, YYYY'),
      },
      {
        label: 'Contact',
        value: user.name,
        detail: user.phone ? formatPhone(user.phone) : user.email,
      },
      {
        label: 'Date',
        value: formatInstant(now, company.timeZone, LONG_DATE_FORMAT),
        detail: list.isRevision && 'Replaces the earlier list for this job',
      },
    ],
    blocks: [
      describeMaterialTable(list.items),
      { type: 'text', heading: 'Delivery note', text: list.deliveryNote },
    ],
  });
};
