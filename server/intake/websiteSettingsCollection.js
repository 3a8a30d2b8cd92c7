import sql from 'sql-template-tag';
import { ALL_ROWS, whereOwner } from '../access/visibility.js';

export default {
  name: 'websiteSettings',
  table: 'companies',
  fields: ['id', 'formKey', 'defaultAssigneeId'],
  computeFields: () => ({
    roundRobinUserIds: sql`ARRAY(
      SELECT user_id FROM round_robin_members member JOIN users ON users.id = member.user_id
      WHERE member.company_id = t.id AND users.active ORDER BY users.name)`,
  }),
  whereVisible: whereOwner,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};
