// The secret links to a customer's page. Each covers one thread, and only its hash is stored.
import pick from 'lodash-es/pick.js';
import sql from 'sql-template-tag';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { scopeToCompany } from '../context.js';
import { insertRows } from '../database/rows.js';
import { createNotFoundError, HttpError } from '../http/errors.js';
import { createRequestContext } from '../http/handlers.js';

const LINK_LIFETIME_MS = 90 * DAY_MS;

/** Resolves to a new link's URL. `pagePath`, such as `/quotes/<id>`, is relative to the customer's page. */
export const createCustomerLink = async (
  { db, company, config, now },
  thread,
  pagePath = '',
) => {
  const token = generateToken();
  await insertRows(db, 'customer_links', [
    {
      tokenHash: hashToken(token),
      companyId: company.id,
      threadId: thread.id,
      expiresAt: addMilliseconds(now, LINK_LIFETIME_MS),
    },
  ]);
  return `${config.publicUrl}/c/${token}${pagePath}`;
};

/** Resolves to a new link that opens the message's document, or else scrolls to the conversation. */
export const createMessageLink = (context, thread, { attachment }) =>
  createCustomerLink(context, thread, attachment?.pagePath ?? '#messages');

export const revokeCustomerLinks = async ({ db, company }, thread) => ({
  revokedCount: await db.execute(
    sql`DELETE FROM customer_links WHERE company_id = ${company.id} AND thread_id = ${thread.id}`,
  ),
});

/** Like resolveCustomerLink, but reports expiry as `isExpired` instead of throwing. */
export const readCustomerLink = async request => {
  const { token } = request.params;
  const requestContext = createRequestContext(request);
  const row = await requestContext.db.queryRow(sql`
    SELECT thread.*, link.expires_at FROM customer_links link
    JOIN threads thread ON thread.company_id = link.company_id AND thread.id = link.thread_id
    JOIN companies company ON company.id = link.company_id
    WHERE link.token_hash = ${hashToken(token)} AND company.deletion_requested_at IS NULL`);
  if (!row) {
    throw createNotFoundError();
  }
  const { expiresAt, ...thread } = row;
  return {
    context: await scopeToCompany(requestContext, thread.companyId),
    thread,
    contact: pick(thread, ['name', 'phone', 'email', 'address']),
    basePath: `/c/${token}`,
    isExpired: expiresAt <= requestContext.now,
  };
};

/** Renders as the page that offers a fresh link. `unsentText` is shown there, to be copied. */
export const createExpiredLinkError = (
  { context, contact, basePath },
  unsentText,
) =>
  new HttpError(410, 'link_expired', 'This link has expired', {
    template: 'customerPage/expired',
    company: context.company,
    renewalPath: contact.email && `${basePath}/renewal`,
    unsentText,
  });

/**
 * Call first in every page under `/c/:token`. Resolves to `{ context, thread, contact, basePath }`.
 * `context` sees the whole company, so the page must limit its queries to `thread.leadId`.
 */
export const resolveCustomerLink = async request => {
  const link = await readCustomerLink(request);
  if (link.isExpired) {
    throw createExpiredLinkError(link);
  }
  return link;
};
