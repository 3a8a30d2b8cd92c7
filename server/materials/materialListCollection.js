import sql from 'sql-template-tag';
import { buildBlankMaterialList } from '../../domain/materialLists.js';
import { whereParentJobVisible } from '../access/visibility.js';

export default {
  name: 'materialLists',
  table: 'material_lists',
  fields: Object.keys(buildBlankMaterialList(null)),
  whereVisible: viewer => whereParentJobVisible(viewer, sql`t.id`),
  accessFollows: {
    leads: (leadIds, companyId) =>
      sql`t.id = ANY(ARRAY(SELECT id FROM jobs WHERE company_id = ${companyId} AND lead_id = ANY(${leadIds})))`,
  },
  defineWorkingSet: () => ({ orderBy: sql`t.updated_at DESC`, limit: 1000 }),
};
