// The first argument of every logic function.
import sql from 'sql-template-tag';

/** `account` is `{ user, company, sessionId }` on a signed-in request. `now` is an ISO instant. */
export const createContext = (services, account) => ({
  user: null,
  company: null,
  now: services.clock.now().toISOString(),
  // Spreads come last: adding keys after a leading spread gives each object its own V8 hidden class.
  ...services,
  ...account,
});

/** Scopes a background task or a public page to one company. `company` is null once it is purged. */
export const scopeToCompany = async (context, companyId) => ({
  ...context,
  company: await context.db.queryRow(
    sql`SELECT * FROM companies WHERE id = ${companyId}`,
  ),
});
