import { ALL_ROWS } from '../access/visibility.js';

export default {
  name: 'messageSettings',
  table: 'message_settings',
  fields: ['id', 'quickReplies'],
  whereVisible: () => ALL_ROWS,
  defineWorkingSet: () => ({ where: ALL_ROWS }),
};
