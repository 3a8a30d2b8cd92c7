// A change order adds work or a credit to a job once it is signed. It is taxed at its quote's rate.
import Big from 'big.js';
import pick from 'lodash-es/pick.js';
import some from 'lodash-es/some.js';
import { array, object } from 'yup';
import { idField, MAX_MONEY, textField } from './fields.js';
import { calculateSignedTotal, isNegative } from './jobLedger.js';
import { buildTaxRow } from './jobScope.js';
import { formatMoney } from './numbers.js';
import { lineItemsField } from './quoteLineItems.js';
import { buildRoundingRow, presentLineItem } from './quotePresentation.js';
import { calculateTotals } from './quoteTotals.js';
import { InputError } from './validation.js';

export const CHANGE_ORDER_STATUS_LABELS = {
  draft: 'Draft',
  sent: 'Sent',
  signed: 'Signed',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};
/** The statuses in which the customer may read a change order. */
export const CUSTOMER_STATUS_LABELS = {
  sent: 'Needs your signature',
  signed: 'Signed',
  declined: 'Declined',
};
export const CHANGE_ORDER_SORT_KEYS = ['createdAt', 'id'];
export const MAX_CHANGE_ORDER_COUNT = 50;
export const MAX_CHANGE_ORDER_PHOTO_COUNT = 12;
export const CHANGE_ORDER_TERMS =
  'This change becomes part of your contract when you sign it. All other terms stay the same.';

export const changeOrderSchema = object({
  title: textField('Title', { required: true, maxLength: 120 }),
  notes: textField('Details', { maxLength: 5000, defaultValue: '' }),
  lineItems: lineItemsField({ allowsCredits: true })
    .test('notEmpty', 'Add at least one item.', items => items.length !== 0)
    .test(
      'noOptionalItems',
      'A change order can’t have optional items.',
      items => !some(items, { optional: true }),
    ),
  photoIds: array(idField('Photo', { required: true }))
    .ensure()
    .max(
      MAX_CHANGE_ORDER_PHOTO_COUNT,
      `A change order can have up to ${MAX_CHANGE_ORDER_PHOTO_COUNT} photos.`,
    ),
});

export const pickChangeOrderContent = changeOrder =>
  pick(changeOrder, Object.keys(changeOrderSchema.fields));

export const isChangeOrderOpen = ({ status }) =>
  status === 'draft' || status === 'sent';

export const isChangeOrderEditable = ({ status }) =>
  status !== 'signed' && status !== 'withdrawn';

/** Cancelling a job withdraws its unanswered change orders until it is reopened. */
export const getCustomerStatus = (job, { status }) =>
  status === 'sent' && job.status === 'cancelled' ? 'withdrawn' : status;

/** An edit takes the change order back from the customer until it is sent again. */
export const buildEditedState = previousVersion => ({
  status: 'draft',
  version: previousVersion + 1,
  closedAt: null,
  declineReason: null,
});

/** A change order drafted offline has no number until it reaches the server. */
export const describeChangeOrder = ({ number }) =>
  number ? `Change order ${number}` : 'Change order';

export const priceChangeOrder = (lineItems, taxPct) => {
  const { subtotal, total } = calculateTotals({ lineItems, taxPct });
  return { taxPct, subtotal, total };
};

const calculateTotalAfterChange = (job, { total }) =>
  calculateSignedTotal(job).plus(total).toFixed(2);

export const assertChangeFitsContract = (job, price) => {
  if (isNegative(calculateTotalAfterChange(job, price))) {
    throw new InputError({
      lineItems: `A credit can’t be more than the ${formatMoney(calculateSignedTotal(job))} contract.`,
    });
  }
  if (new Big(price.total).gt(MAX_MONEY)) {
    throw new InputError({
      lineItems: `A change order can total up to ${formatMoney(MAX_MONEY)}.`,
    });
  }
};

const getJobBeforeChange = (job, changeOrder) => {
  const index = job.signedChanges.findIndex(({ id }) => id === changeOrder.id);
  return index === -1
    ? job
    : { ...job, signedChanges: job.signedChanges.slice(0, index) };
};

/** Returns the lines and totals that the app, the customer's page and the PDF all show. */
export const presentChangeOrder = (job, changeOrder) => {
  const previousJob = getJobBeforeChange(job, changeOrder);
  const lines = changeOrder.lineItems.map(presentLineItem);
  return {
    lines,
    totalRows: [
      buildRoundingRow(lines, changeOrder),
      buildTaxRow(changeOrder),
      { label: 'This change', amount: changeOrder.total, isTotal: true },
      {
        label: 'Contract before',
        amount: calculateSignedTotal(previousJob).toFixed(2),
      },
      {
        label: 'Contract with this change',
        amount: calculateTotalAfterChange(previousJob, changeOrder),
      },
    ].filter(Boolean),
  };
};
