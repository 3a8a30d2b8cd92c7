import {
  handleCreate,
  handleRead,
  handleWrite,
  OWNER_ONLY,
} from '../http/handlers.js';
import { getJob } from '../jobs/jobQueries.js';
import { sendInvoice } from './invoiceDelivery.js';
import { sendInvoicePdf } from './invoicePdf.js';
import {
  getInvoice,
  issueInvoice,
  listInvoices,
  voidInvoice,
} from './invoices.js';
import { recordPayment, voidPayment } from './payments.js';
import { readReceivables } from './receivables.js';

// A job's ledger is bounded, so each of its lists is one page.
const handleLedgerList = listEntries =>
  handleRead(async (context, { params }) => ({
    items: listEntries(context, await getJob(context, params.id)),
    nextCursor: null,
  }));

export default async api => {
  api.get('/receivables', handleRead(readReceivables));

  api.get(
    '/jobs/:id/payments',
    handleLedgerList((context, job) => job.payments),
  );
  api.post(
    '/jobs/:id/payments',
    handleCreate((context, { params, body }) =>
      recordPayment(context, params.id, body),
    ),
  );
  api.post(
    '/jobs/:id/payments/:entryId/void',
    OWNER_ONLY,
    handleWrite((context, { params, body }) =>
      voidPayment(context, params.id, params.entryId, body),
    ),
  );

  api.get('/jobs/:id/invoices', handleLedgerList(listInvoices));
  api.post(
    '/jobs/:id/invoices',
    handleCreate((context, { params, body }) =>
      issueInvoice(context, params.id, body),
    ),
  );
  api.get(
    '/jobs/:id/invoices/:entryId/pdf',
    handleRead(async (context, { params }, reply) => {
      const job = await getJob(context, params.id);
      const invoice = getInvoice(context, job, params.entryId);
      return sendInvoicePdf(context, reply, job, invoice);
    }),
  );
  api.post(
    '/jobs/:id/invoices/:entryId/send',
    handleWrite(
      (context, { params }) => sendInvoice(context, params.id, params.entryId),
      { isReplayable: false },
    ),
  );
  api.post(
    '/jobs/:id/invoices/:entryId/void',
    OWNER_ONLY,
    handleWrite((context, { params, body }) =>
      voidInvoice(context, params.id, params.entryId, body),
    ),
  );
};
