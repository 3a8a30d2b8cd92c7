// How many messages the signed-in user has not read.
import sumBy from 'lodash-es/sumBy.js';
import { useRecords } from './useRecords';

export const useUnreadMessageCount = () =>
  sumBy(useRecords('threads'), 'unreadCount');
