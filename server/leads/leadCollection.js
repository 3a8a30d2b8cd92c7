import sql from 'sql-template-tag';
import { OPEN_LEAD_STATUSES } from '../../domain/leads.js';
import { whereLeadVisible } from '../access/visibility.js';

export default {
  name: 'leads',
  table: 'leads',
  fields: [
    'id',
    'companyId',
    'customerId',
    'name',
    'phone',
    'email',
    'address',
    'lat',
    'lng',
    'source',
    'roofType',
    'issue',
    'urgency',
    'stormDamage',
    'insuranceClaim',
    'footprintSqft',
    'notes',
    'score',
    'scoreReasons',
    'status',
    'lostReason',
    'assigneeId',
    'readAt',
    'createdAt',
    'updatedAt',
  ],
  whereVisible: whereLeadVisible,
  accessFollows: { leads: leadIds => sql`t.id = ANY(${leadIds})` },
  defineWorkingSet: () => ({
    where: sql`t.status = ANY(${OPEN_LEAD_STATUSES})`,
    orderBy: sql`t.score DESC, t.created_at DESC, t.id DESC`,
    limit: 2000,
  }),
};
