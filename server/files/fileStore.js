// Photos and documents live in PostgreSQL, so one backup holds everything. Callers check access.
import sql from 'sql-template-tag';

/** Resolves to the new file's id. */
export const saveFile = async (
  { db, company, now },
  { contentType, content },
) => {
  const { id } = await db.queryRow(sql`
    INSERT INTO files (company_id, content_type, content, created_at)
    VALUES (${company.id}, ${contentType}, ${content}, ${now}) RETURNING id`);
  return id;
};

/** Resolves to `{ contentType, content }`, or null. */
export const readFile = ({ db, company }, fileId) =>
  db.queryRow(
    sql`SELECT content_type, content FROM files WHERE company_id = ${company.id} AND id = ${fileId}`,
  );

export const deleteFiles = ({ db, company }, fileIds) =>
  db.execute(
    sql`DELETE FROM files WHERE company_id = ${company.id} AND id = ANY(${fileIds})`,
  );
