// Quote and pricing calls that need a connection.

/** Resolves to the sent quote and `isMailed`. */
export const sendQuote = (api, { id, version }) =>
  api.post(`/quotes/${id}/send`, { version });

/** Resolves to `{ url }`. */
export const createQuoteLink = (api, quoteId) =>
  api.post(`/quotes/${quoteId}/links`);

export const fetchQuoteSignature = (api, quoteId, signatureId) =>
  api.get(`/quotes/${quoteId}/signatures/${signatureId}`);

/** `decision` is 'accept' or 'dismiss'. */
export const resolveSignatureConflict = (api, quoteId, signatureId, decision) =>
  api.post(`/quotes/${quoteId}/signatures/${signatureId}/${decision}`);

export const updatePricing = (api, changes) => api.patch('/pricing', changes);
