// Online-only calls for invoices, payments and change orders.
export const getInvoicePath = ({ jobId, id }) =>
  `/jobs/${jobId}/invoices/${id}`;

export const issueInvoice = (api, jobId, invoice) =>
  api.post(`/jobs/${jobId}/invoices`, invoice);

export const sendInvoice = (api, invoice) =>
  api.post(`${getInvoicePath(invoice)}/send`);

export const voidInvoice = (api, invoice, reason) =>
  api.post(`${getInvoicePath(invoice)}/void`, { reason });

export const voidPayment = (api, { jobId, id }, reason) =>
  api.post(`/jobs/${jobId}/payments/${id}/void`, { reason });

export const confirmHeldEntry = (api, jobId, entryId) =>
  api.post(`/jobs/${jobId}/held-entries/${entryId}/confirm`);

export const dismissHeldEntry = (api, jobId, entryId) =>
  api.post(`/jobs/${jobId}/held-entries/${entryId}/dismiss`);

export const sendChangeOrder = (api, { id }) =>
  api.post(`/change-orders/${id}/send`);

export const fetchReceivables = api =>
  api.request({ url: '/receivables', isBackground: true });
