// A claim has its lead's id, and is shared by the lead and its job.
import sql from 'sql-template-tag';
import { whereParentLeadOrJobVisible } from '../access/visibility.js';
import { selectWorkingSetJobColumn } from '../jobs/jobCollection.js';
import { selectWorkingSetLeadIds } from '../leads/leadWorkingSet.js';
import { defineRecentWorkingSet } from '../sync/recentWorkingSet.js';

export default {
  name: 'insuranceClaims',
  table: 'insurance_claims',
  fields: [
    'id',
    'carrier',
    'claimNumber',
    'dateOfLoss',
    'adjusterName',
    'adjusterPhone',
    'adjusterEmail',
    'replacementCost',
    'depreciation',
    'isDepreciationRecoverable',
    'deductible',
    'supplements',
    'checks',
    'updatedAt',
  ],
  whereVisible: viewer => whereParentLeadOrJobVisible(viewer, sql`t.id`),
  accessFollows: { leads: leadIds => sql`t.id = ANY(${leadIds})` },
  defineWorkingSet: context =>
    defineRecentWorkingSet(
      context,
      'insurance_claims',
      sql`${selectWorkingSetLeadIds(context)} || ${selectWorkingSetJobColumn(context, 'lead_id')}`,
    ),
};
