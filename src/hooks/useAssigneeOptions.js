// Picker options for who takes a lead: nobody, then the user, then the rest of the team.
import sortBy from 'lodash-es/sortBy.js';
import { toUserOptions } from '../utils/toOptions';
import { useAccount } from './useAccount';
import { useActiveUsers } from './useRecords';

export const useAssigneeOptions = (unassignedValue = null) => {
  const { userId } = useAccount();
  const users = sortBy(useActiveUsers(), user => user.id !== userId);
  return [
    { value: unassignedValue, label: 'Unassigned' },
    ...toUserOptions(users),
  ];
};
