import sql from 'sql-template-tag';
import { ALL_ROWS } from '../access/visibility.js';

export default {
  name: 'notificationSettings',
  table: 'notification_settings',
  fields: ['id', 'mailEnabled', 'mutedKinds'],
  whereVisible: viewer => sql`t.id = ${viewer.id}`,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};
