// Finds the tables that hold company data from the schema, so export and purge cannot miss a new one.
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';

export const quoteIdentifier = name => raw(pg.escapeIdentifier(name));

/** Resolves to `[{ name, columns, keyColumns }]` for every table with a company_id column. */
export const listCompanyTables = ({ db }) =>
  db.queryRows(sql`
    SELECT relname AS name,
      ARRAY(
        SELECT attname::text FROM pg_attribute
        WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped ORDER BY attnum
      ) AS columns,
      ARRAY(
        SELECT attname::text FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
        WHERE conrelid = pg_class.oid AND contype = 'p' ORDER BY array_position(conkey, attnum)
      ) AS key_columns
    FROM pg_class
    WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace
      AND EXISTS (SELECT FROM pg_attribute WHERE attrelid = pg_class.oid AND attname = 'company_id')
    ORDER BY relname`);

/** Resolves to `[{ tableName, columnName }]`. A foreign key that cascades from users marks its rows as personal. */
export const listPersonalColumns = ({ db }) =>
  db.queryRows(sql`
    SELECT relname AS table_name, attname AS column_name
    FROM pg_constraint
    JOIN pg_class ON pg_class.oid = conrelid
    JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE confrelid = 'users'::regclass AND confdeltype = 'c' AND attname <> 'company_id'`);
