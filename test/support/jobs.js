// Fixtures for a job's money. test/support/quotes.js creates the job.
const SIGNATURE = {
  signerName: 'Theo Brandt',
  strokes: [[40, 200, 120, 80, 220, 190]],
  consent: true,
};

/** $340.00 before tax. */
export const DECKING_ITEM = {
  description: 'Replace decking',
  qty: '4',
  unit: 'sheets',
  unitPrice: '85',
};

export const getJob = (account, job) => account.api.get(`/jobs/${job.id}`);

export const recordPayment = (account, job, amount, overrides) =>
  account.api.post(`/jobs/${job.id}/payments`, {
    amount,
    method: 'check',
    ...overrides,
  });

export const issueInvoice = (account, job, amount, overrides) =>
  account.api.post(`/jobs/${job.id}/invoices`, {
    amount,
    kind: 'progress',
    ...overrides,
  });

export const createChangeOrder = (account, job, overrides) =>
  account.api.post(`/jobs/${job.id}/change-orders`, {
    title: 'Rotten decking',
    lineItems: [DECKING_ITEM],
    ...overrides,
  });

export const signChangeOrder = (account, changeOrder, overrides) =>
  account.api.post(`/change-orders/${changeOrder.id}/sign`, {
    ...SIGNATURE,
    ...overrides,
  });

/** Adds a signed change of `amount` before tax, which is negative for a credit. */
export const addSignedChange = async (account, job, amount) =>
  signChangeOrder(
    account,
    await createChangeOrder(account, job, {
      title: 'Gutters',
      lineItems: [{ description: 'Gutters', qty: '1', unitPrice: amount }],
    }),
  );

/** The first check is $7,000.00. */
export const saveClaim = (account, leadId, overrides) =>
  account.api.patch(`/insurance-claims/${leadId}`, {
    carrier: 'Lone Oak Mutual',
    claimNumber: 'LO-48213',
    replacementCost: '10,000',
    depreciation: '2,500',
    deductible: '500',
    ...overrides,
  });
