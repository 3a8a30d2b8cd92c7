// Builds a link to every registered screen and every server-rendered page, for the demo company.
import { getEstimateFormUrl } from '../../support/intake.js';
import { createChangeOrder } from '../../support/jobs.js';
import { createCustomerLink } from '../../support/messages.js';
import { createScreenPaths, getFirstItem } from '../../support/screenPaths.js';

const listPageUrls = async (server, owner, job) => {
  const sentQuote = await getFirstItem(owner, '/quotes?status=sent');
  const customerUrl = await createCustomerLink(owner, job.leadId);
  const changeOrder = await createChangeOrder(owner, job);
  return [
    `${server.url}/privacy`,
    `${server.url}/delete-account`,
    await getEstimateFormUrl(server, owner),
    customerUrl,
    `${customerUrl}/photos`,
    `${customerUrl}/invoices/${job.invoices[0].id}`,
    (await owner.api.post(`/change-orders/${changeOrder.id}/send`)).url,
    (await owner.api.post(`/quotes/${sentQuote.id}/links`)).url,
    `${customerUrl}/quotes/${job.quoteId}`,
  ];
};

/** Resolves to `{ signedInPaths, signedOutPaths, pageUrls }`. */
export const createDemoLinks = async (server, owner) => {
  const job = await getFirstItem(owner, '/jobs?status=in_progress');
  return {
    ...(await createScreenPaths(owner, job)),
    pageUrls: await listPageUrls(server, owner, job),
  };
};
