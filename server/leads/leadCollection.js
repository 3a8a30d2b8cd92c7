import sql from 'sql-template-tag';
import { whereLeadVisible } from '../access/visibility.js';
import { selectWorkingSetLeadIds } from './leadWorkingSet.js';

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
    'otherAnswers',
    'score',
    'scoreReasons',
    'status',
    'lostReason',
    'statusBeforeLost',
    'assigneeId',
    'readAt',
    'repeatedAt',
    'createdAt',
    'updatedAt',
  ],
  whereVisible: whereLeadVisible,
  accessFollows: { leads: leadIds => sql`t.id = ANY(${leadIds})` },
  defineWorkingSet: context => ({
    where: sql`t.id = ANY(${selectWorkingSetLeadIds(context)})`,
  }),
};
