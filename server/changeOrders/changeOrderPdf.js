// The PDF of a change order, with its signature or a line to sign on.
import {
  CHANGE_ORDER_STATUS_LABELS,
  CHANGE_ORDER_TERMS,
  isChangeOrderOpen,
  presentChangeOrder,
} from '../../domain/changeOrders.js';
import { formatMoney } from '../../domain/numbers.js';
import { buildTotalsBlock } from '../billing/invoicePdf.js';
import { readFile } from '../files/fileStore.js';
import { renderPdf, sendPdf } from '../pdf/renderPdf.js';
import { findSignedFileId } from './changeOrderQueries.js';

export const renderChangeOrderPdf = (context, job, changeOrder) => {
  const { number, title, notes, photoIds, status, signature } = changeOrder;
  const { lines, totalRows } = presentChangeOrder(job, changeOrder);
  return renderPdf(context, {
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
      (signature || isChangeOrderOpen(changeOrder)) && {
        type: 'signature',
        notice: CHANGE_ORDER_TERMS,
        signature,
      },
      // Last, so that photos do not push the signature off the page with the price.
      {
        type: 'photos',
        heading: 'Photos',
        photos: photoIds.map(id => ({ id })),
      },
    ],
  });
};

/** Sends the stored signed copy when there is one. */
export const sendChangeOrderPdf = async (context, reply, job, changeOrder) => {
  const fileId = await findSignedFileId(context, changeOrder.id);
  const content = fileId
    ? (await readFile(context, fileId)).content
    : await renderChangeOrderPdf(context, job, changeOrder);
  return sendPdf(reply, content, `${changeOrder.number}.pdf`);
};
