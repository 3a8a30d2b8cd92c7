import { createLead } from './leads.js';

/** 24.6 squares, $9,840.00. */
export const SIMPLE_ROOF = {
  footprintSqft: 2000,
  pitchRise: 6,
  wastePct: 10,
  tier: 'better',
  pricePerSquare: '400',
  taxPct: '0',
};

/** With SIMPLE_ROOF: good is $8,610.00, best $12,792.00, and the optional item adds $380.00. */
export const PROPOSAL = {
  product: 'Architectural shingle',
  alternatives: [
    { tier: 'good', pricePerSquare: '350', product: '3-tab shingle' },
    { tier: 'best', pricePerSquare: '520', product: 'Class 4 impact shingle' },
  ],
  lineItems: [
    { description: 'Ridge vent', qty: '40', unitPrice: '9.50', optional: true },
  ],
};

/** Creates a lead too, unless `overrides.leadId` is given. */
export const createQuote = async (account, overrides = {}) =>
  account.api.post('/quotes', {
    ...SIMPLE_ROOF,
    ...overrides,
    leadId: overrides.leadId ?? (await createLead(account)).id,
  });

export const sendQuote = (account, quote) =>
  account.api.post(`/quotes/${quote.id}/send`);

export const acceptQuote = (account, quote, selection) =>
  account.api.post(`/quotes/${quote.id}/accept`, selection);

/** Resolves to the pending job of a newly accepted quote. `overrides` are the quote's. */
export const createJob = async (account, overrides) => {
  const quote = await createQuote(account, overrides);
  await acceptQuote(account, quote);
  return account.api.get(`/jobs/${quote.id}`);
};

/** Resolves to a sent quote with `pageUrl`, its customer's link. */
export const createSentQuote = async (account, overrides) => {
  const quote = await sendQuote(account, await createQuote(account, overrides));
  const { url } = await account.api.post(`/quotes/${quote.id}/links`);
  return { ...quote, pageUrl: url };
};

export const getQuote = (account, quote) =>
  account.api.get(`/quotes/${quote.id}`);

export const editQuote = (account, { id, version }, changes) =>
  account.api.patch(`/quotes/${id}`, { ...changes, version });
