// Finds the users who may see, or have just lost sight of, what some transactions changed.
import groupBy from 'lodash-es/groupBy.js';
import sql, { join, raw } from 'sql-template-tag';
import { ROLES } from '../../domain/access.js';
import { toColumnName } from '../database/rows.js';
import { listSyncedCollections } from '../sync/changeFeed.js';
import { hadAccess, whereChanged } from '../sync/changeScope.js';

const selectViewerIds = companyId =>
  sql`SELECT viewer.id FROM users viewer WHERE viewer.company_id = ${companyId} AND viewer.active`;

// Unless the changed rows are read first, PostgreSQL may scan the company's rows for each viewer.
const selectCollectionAudience = (collection, companyId, where) => {
  const roleConditions = ROLES.map(
    role => sql`(viewer.role = ${role} AND EXISTS (
      SELECT FROM changed_rows t WHERE ${collection.whereVisible({ role, id: sql`viewer.id` })}))`,
  );
  return sql`ARRAY(
    WITH changed_rows AS MATERIALIZED (
      SELECT * FROM ${raw(collection.table)} t WHERE t.company_id = ${companyId} AND ${where})
    ${selectViewerIds(companyId)} AND (${join(roleConditions, ' OR ')})
  ) AS ${raw(toColumnName(collection.name))}`;
};

const findCompanyAudience = async (services, changes) => {
  const [{ companyId }] = changes;
  const collections = listSyncedCollections(services);
  const audienceColumns = collections.flatMap(collection => {
    const where = whereChanged(collection, changes);
    return where
      ? [selectCollectionAudience(collection, companyId, where)]
      : [];
  });
  const { viewerIds, ...viewerIdsByCollection } = await services.db.queryRow(
    sql`SELECT ${join([sql`ARRAY(${selectViewerIds(companyId)}) AS viewer_ids`, ...audienceColumns])}`,
  );

  const removals = groupBy(
    changes.filter(change => change.kind !== 'saved'),
    'tableName',
  );
  return viewerIds.map(id => ({
    userId: id,
    collectionNames: collections
      .filter(
        ({ name, table }) =>
          viewerIdsByCollection[name]?.includes(id) ||
          removals[table]?.some(change => hadAccess(change, id)),
      )
      .map(collection => collection.name),
  }));
};

/** Resolves to `[{ userId, collectionNames }]`. */
export const findAudience = async (services, transactionIds) => {
  const changes = await services.db.queryRows(sql`
    SELECT company_id, table_name, record_id, kind, previous_user_ids FROM record_changes
    WHERE transaction_id = ANY(${transactionIds}::xid8[])`);
  const audiences = await Promise.all(
    Object.values(groupBy(changes, 'companyId')).map(companyChanges =>
      findCompanyAudience(services, companyChanges),
    ),
  );
  return audiences
    .flat()
    .filter(({ collectionNames }) => collectionNames.length > 0);
};
