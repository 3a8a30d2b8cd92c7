import sql, { raw } from 'sql-template-tag';

/** Resolves to every row of the company, by table name. */
export const readCompanyRows = async ({ db }, companyId) => {
  const tables = await db.queryRows(sql`
    SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'company_id'`);
  const rowsByTable = {};
  for (const { tableName } of tables) {
    rowsByTable[tableName] = await db.queryRows(
      sql`SELECT * FROM ${raw(tableName)} t WHERE company_id = ${companyId} ORDER BY t::text`,
    );
  }
  return rowsByTable;
};
