import sql from 'sql-template-tag';
import { buildBlankMaterialList } from '../../domain/materialLists.js';
import { whereParentJobVisible } from '../access/visibility.js';
import { selectWorkingSetJobColumn } from '../jobs/jobCollection.js';
import { defineRecentWorkingSet } from '../sync/recentWorkingSet.js';

export default {
  name: 'materialLists',
  table: 'material_lists',
  fields: Object.keys(buildBlankMaterialList(null)),
  whereVisible: viewer => whereParentJobVisible(viewer, sql`t.id`),
  accessFollows: {
    leads: (leadIds, companyId) =>
      sql`t.id = ANY(ARRAY(SELECT id FROM jobs WHERE company_id = ${companyId} AND lead_id = ANY(${leadIds})))`,
  },
  defineWorkingSet: context =>
    defineRecentWorkingSet(
      context,
      'material_lists',
      selectWorkingSetJobColumn(context, 'id'),
    ),
};
