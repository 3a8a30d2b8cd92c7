// Finds the users who may see, or have just lost sight of, what some transactions changed.
import groupBy from 'lodash-es/groupBy.js';
import sql, { join, raw } from 'sql-template-tag';
import { ROLES } from '../../domain/access.js';
import { listSyncedCollections } from '../sync/changeFeed.js';
import { hadAccess, whereChanged } from '../sync/changeScope.js';

const buildVisibleNameExpression = (collection, where) => {
  const roleConditions = ROLES.map(
    role => sql`(viewer.role = ${role} AND EXISTS (
      SELECT FROM ${raw(collection.table)} t
      WHERE t.company_id = viewer.company_id AND ${where} AND (${collection.whereVisible({ role, id: sql`viewer.id` })})))`,
  );
  return sql`CASE WHEN ${join(roleConditions, ' OR ')} THEN ${collection.name}::text END`;
};

const findCompanyAudience = async (services, changes) => {
  const collections = listSyncedCollections(services);
  const nameExpressions = collections.flatMap(collection => {
    const where = whereChanged(collection, changes);
    return where ? [buildVisibleNameExpression(collection, where)] : [];
  });
  const viewers = await services.db.queryRows(sql`
    SELECT viewer.id, array_remove(ARRAY[${join([sql`NULL::text`, ...nameExpressions])}], NULL) AS visible_names
    FROM users viewer WHERE viewer.company_id = ${changes[0].companyId} AND viewer.active`);

  const removals = groupBy(
    changes.filter(change => change.kind !== 'saved'),
    'tableName',
  );
  return viewers.map(({ id, visibleNames }) => ({
    userId: id,
    collectionNames: collections
      .filter(
        ({ name, table }) =>
          visibleNames.includes(name) ||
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
