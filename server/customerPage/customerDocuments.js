// The quotes, change orders and invoices on a customer's page.
import { CUSTOMER_STATUS_LABELS } from '../../domain/changeOrders.js';
import { INVOICE_STATUS_LABELS } from '../../domain/invoices.js';
import { QUOTE_STATUS_LABELS } from '../../domain/quotes.js';
import { listCustomerBilling } from '../billing/customerBilling.js';
import { listCustomerQuotes } from '../quotes/customerQuotes.js';

const CUSTOMER_QUOTE_LABELS = { ...QUOTE_STATUS_LABELS, sent: 'To review' };
const TONES_BY_STATUS_LABEL = {
  [CUSTOMER_QUOTE_LABELS.sent]: 'waiting',
  [CUSTOMER_STATUS_LABELS.sent]: 'waiting',
  [INVOICE_STATUS_LABELS.unpaid]: 'waiting',
  [INVOICE_STATUS_LABELS.partly_paid]: 'waiting',
  [INVOICE_STATUS_LABELS.overdue]: 'waiting',
  [CUSTOMER_QUOTE_LABELS.accepted]: 'settled',
  [CUSTOMER_STATUS_LABELS.signed]: 'settled',
  [INVOICE_STATUS_LABELS.paid]: 'settled',
};

const describeQuote = ({ number, status, total, pagePath }) => ({
  label: `Quote ${number}`,
  status: CUSTOMER_QUOTE_LABELS[status],
  amount: total,
  pagePath,
});

/** Resolves to `[{ label, status, tone, amount, pagePath }]`. `tone` is a CSS class name. */
export const listCustomerDocuments = async (context, leadId) => {
  const documents = [
    ...(await listCustomerQuotes(context, leadId)).map(describeQuote),
    ...(await listCustomerBilling(context, leadId)),
  ];
  return documents.map(document => ({
    ...document,
    tone: TONES_BY_STATUS_LABEL[document.status] ?? '',
  }));
};
