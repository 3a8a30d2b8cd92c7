// An endless list of the customers that match a search, by name.
import { useMemo } from 'react';
import {
  createCustomerPredicate,
  CUSTOMER_SORT_KEYS,
} from '../../domain/customers';
import { useRecordList } from './useRecordList';

export const useCustomerList = q =>
  useRecordList('customers', {
    params: { q },
    predicate: useMemo(() => createCustomerPredicate(q), [q]),
    sortKeys: CUSTOMER_SORT_KEYS,
    isAscending: true,
  });
