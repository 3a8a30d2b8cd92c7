// Timeline entries of leads, customers, appointments and jobs.
import sql from 'sql-template-tag';
import { listRecordPage } from '../access/paging.js';
import { ALL_ROWS } from '../access/visibility.js';
import { queueRows } from '../database/rows.js';

const activityCollection = {
  table: 'activities',
  fields: [
    'id',
    'companyId',
    'entityType',
    'entityId',
    'actorId',
    'kind',
    'summary',
    'details',
    'at',
    'sequence',
  ],
  whereVisible: () => ALL_ROWS,
};

/** `summary` and `details` (`[{ label, value }]`) are shown to users as written. */
export const recordActivities = ({ db, company, user, now }, entries) =>
  queueRows(
    db,
    'activities',
    entries.map(
      ({ entityType, entityId, kind, summary, details = [], at = now }) => ({
        companyId: company.id,
        actorId: user?.id ?? null,
        entityType,
        entityId,
        kind,
        summary,
        details,
        at,
      }),
    ),
  );

export const recordActivity = (context, entry) =>
  recordActivities(context, [entry]);

/** `entity` must come from getRecord, which has checked that the user may see it. */
export const listActivity = (context, entityType, entity, query) =>
  listRecordPage(context, activityCollection, {
    query,
    conditions: [
      sql`t.entity_type = ${entityType} AND t.entity_id = ${entity.id}`,
    ],
    sortKeys: ['at', 'sequence'],
  });
