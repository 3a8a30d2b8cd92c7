// The number of estimate requests that nobody has opened yet.
import { useRecordsWhere } from './useRecords';

export const useNewRequestCount = () =>
  useRecordsWhere('leads', 'readAt', null).length;
