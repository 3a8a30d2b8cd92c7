// SQL for an import's staged rows.
import sql, { raw } from 'sql-template-tag';
import { createContactIndex } from './contactIndex.js';

export const whereImport = ({ company }, importId) =>
  sql`company_id = ${company.id} AND import_id = ${importId}`;

/** Returns `rows` with a problem set on each one whose contact is already among the company's `kind`. */
export const markExistingContacts = async ({ db, company }, kind, rows) => {
  const listValues = field =>
    rows.map(row => row.contact[field]).filter(Boolean);
  const selectMatches = (column, values) => sql`
    SELECT name, phone, email, address FROM ${raw(kind)} WHERE company_id = ${company.id} AND ${column} = ANY(${values})`;
  const existingContacts = await db.queryRows(sql`
    ${selectMatches(sql`phone`, listValues('phone'))}
    UNION ${selectMatches(sql`email`, listValues('email'))}
    UNION ${selectMatches(
      sql`lower(name)`,
      listValues('name').map(name => name.toLowerCase()),
    )}
      AND lower(address) = ANY(${listValues('address').map(address => address.toLowerCase())})`);
  const contactIndex = createContactIndex();
  existingContacts.forEach(contact =>
    contactIndex.addContact(contact, `Already in your ${kind}`),
  );
  return rows.map(row => ({
    ...row,
    problem: row.problem ?? contactIndex.findMatch(row.contact) ?? null,
  }));
};

export const selectPendingRows = (context, { id, lastImportedRow }, limit) =>
  context.db.queryRows(sql`
    SELECT row_number, record_id, contact FROM import_rows
    WHERE ${whereImport(context, id)} AND row_number > ${lastImportedRow} AND problem IS NULL
    ORDER BY row_number LIMIT ${limit}`);

export const saveRowResults = (context, importId, rows) =>
  context.db.execute(sql`
    UPDATE import_rows SET problem = result.problem,
      cells = CASE WHEN result.problem IS NOT NULL THEN cells END,
      contact = CASE WHEN result.problem IS NOT NULL THEN contact END
    FROM unnest(${rows.map(row => row.rowNumber)}::integer[], ${rows.map(row => row.problem)}::text[]) AS result (row_number, problem)
    WHERE ${whereImport(context, importId)} AND import_rows.row_number = result.row_number
      AND import_rows.row_number BETWEEN ${rows[0].rowNumber} AND ${rows.at(-1).rowNumber}`);

export const selectSkippedRows = (context, importId) =>
  context.db.queryRows(sql`
    SELECT row_number, problem, cells FROM import_rows
    WHERE ${whereImport(context, importId)} AND problem IS NOT NULL ORDER BY row_number`);
