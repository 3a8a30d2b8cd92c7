// The PDF of a change order, with its signature or a line to sign on.
import {
  CHANGE_ORDER_STATUS_LABELS,
  CHANGE_ORDER_TERMS,
  isChangeOrderOpen,
  presentChangeOrder,
} from '../../domain/changeOrders.js';
import { formatMoney } from '../../domain/numbers.js';
import { buildTotalsBlock } from '../billing/invoicePdf.js';
import { renderPdf, sendPdf } from '../pdf/renderPdf.js';

export const sendChangeOrderPdf = async (context, reply, job, changeOrder) => {
  const { number, title, notes, photoIds, status, signature } = changeOrder;
  const { lines, totalRows } = presentChangeOrder(job, changeOrder);
  const pdf = await renderPdf(context, {
    title: 'Change order',
    number,
    facts: [
      { label: 'Customer', value: job.customerName, detail: job.address },
      { label: 'Changes quote', value: job.scope.quoteNumber },
      { label: 'Status', value: CHANGE_ORDER_STATUS_LABELS[status] },
    ],
    blocks: [
      {
        type: 'table',
        heading: title,
        columns: [{ label: 'Item' }, { label: 'Amount', isNumeric: true }],
        rows: lines.map(line => [
          { text: line.title, detail: line.detail },
          formatMoney(line.amount),
        ]),
      },
      buildTotalsBlock(totalRows),
      { type: 'text', heading: 'Details', text: notes },
      {
        type: 'photos',
        heading: 'Photos',
        photos: photoIds.map(id => ({ id })),
      },
      (signature || isChangeOrderOpen(changeOrder)) && {
        type: 'signature',
        notice: CHANGE_ORDER_TERMS,
        signature,
      },
    ],
  });
  return sendPdf(reply, pdf, `${number}.pdf`);
};
