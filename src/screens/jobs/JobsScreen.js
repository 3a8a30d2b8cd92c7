// Every job that the user may see, newest first, with search and a status filter.
import { useMemo, useState } from 'react';
import {
  createJobPredicate,
  JOB_SORT_KEYS,
  JOB_STATUS_LABELS,
  resolveJobStatusFilter,
} from '../../../domain/jobs';
import EmptyState from '../../components/common/EmptyState';
import StatusFilteredList, {
  NO_FILTERS,
} from '../../components/common/StatusFilteredList';
import JobCard from '../../components/jobs/JobCard';
import StackScreen from '../../components/layout/StackScreen';
import { useRecordList } from '../../hooks/useRecordList';
import { toOptions } from '../../utils/toOptions';

const STATUS_OPTIONS = toOptions({
  open: 'Open',
  ...JOB_STATUS_LABELS,
  all: 'All jobs',
});

const JobsScreen = ({ navigation }) => {
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = useRecordList('jobs', {
    params: filters,
    predicate: useMemo(() => createJobPredicate(filters), [filters]),
    sortKeys: JOB_SORT_KEYS,
  });

  return (
    <StackScreen title="Jobs" isScrollable={false}>
      <StatusFilteredList
        pluralNoun="jobs"
        searchPlaceholder="Customer, address or quote"
        filters={filters}
        onChangeFilters={setFilters}
        statusOptions={STATUS_OPTIONS}
        selectedStatus={resolveJobStatusFilter(filters)}
        list={list}
        renderRecord={job => <JobCard job={job} />}
        emptyState={
          <EmptyState
            icon="hammer"
            title="No open jobs"
            message="A quote becomes a job when it’s accepted."
            actionLabel="Go to quotes"
            onAction={() => navigation.navigate('Quotes')}
          />
        }
      />
    </StackScreen>
  );
};

export default JobsScreen;
