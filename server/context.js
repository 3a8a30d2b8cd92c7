// The first argument of every logic function.
import sql from 'sql-template-tag';

/** `account` is `{ user, company, sessionId }` on a signed-in request. `now` is an ISO instant. */
export const createContext = (services, account) => ({
  ...services,
  user: null,
  company: null,
  ...account,
  now: services.clock.now().toISOString(),
});

/** Scopes a background task or a public page to one company. `company` is null once it is purged. */
export const scopeToCompany = async (context, companyId) => ({
  ...context,
  company: await context.db.queryRow(
    sql`SELECT * FROM companies WHERE id = ${companyId}`,
  ),
});
