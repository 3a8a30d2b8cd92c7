// Statements that each connection parses and plans once. Prepare only those whose best plan is the same
// for every company: a plan that suits 500 leads can be very slow on 100,000.
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';

const statementNamesByText = new Map();
const columnListsByTable = new Map();

/** Connections keep every statement, so the text must not vary with a request's input. */
export const prepareStatement = ({ text, values }) => {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return { name: statementNamesByText.get(text), text, values };
};

/**
 * Resolves to the column list of `table`. A prepared statement uses it in place of `*`, which would
 * make it fail once a newer server's migration adds a column.
 */
export const listTableColumns = async (db, table) => {
  if (!columnListsByTable.has(table)) {
    const columns = await db.describeColumns(sql`SELECT * FROM ${raw(table)}`);
    const names = columns.map(
      ({ name }) => `${table}.${pg.escapeIdentifier(name)}`,
    );
    columnListsByTable.set(table, raw(names.join(', ')));
  }
  return columnListsByTable.get(table);
};
