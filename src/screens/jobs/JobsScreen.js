// Every job that the user may see, newest first, with search and a status filter.
import { useMemo, useState } from 'react';
import {
  createJobPredicate,
  JOB_SORT_KEYS,
  JOB_STATUS_LABELS,
  resolveJobStatusFilter,
} from '../../../domain/jobs';
import EmptyState from '../../components/common/EmptyState';
import FilterChip from '../../components/common/FilterChip';
import ListToolbar from '../../components/common/ListToolbar';
import RecordList from '../../components/common/RecordList';
import SearchInput from '../../components/forms/SearchInput';
import JobCard from '../../components/jobs/JobCard';
import StackScreen from '../../components/layout/StackScreen';
import { useRecordList } from '../../hooks/useRecordList';
import { toOptions } from '../../utils/toOptions';

const NO_FILTERS = { q: '', status: null };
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

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="magnify"
      title="No jobs match"
      message="Try another search or status."
      actionLabel="Clear filters"
      onAction={() => setFilters(NO_FILTERS)}
    />
  ) : (
    <EmptyState
      icon="hammer"
      title="No open jobs"
      message="A quote becomes a job when it’s accepted."
      actionLabel="Go to quotes"
      onAction={() => navigation.navigate('Quotes')}
    />
  );

  return (
    <StackScreen title="Jobs" isScrollable={false}>
      <ListToolbar
        search={
          <SearchInput
            label="Search jobs"
            placeholder="Customer, address or quote"
            value={filters.q}
            onChangeText={q => setFilters({ ...filters, q })}
          />
        }
      >
        <FilterChip
          label="Status"
          value={resolveJobStatusFilter(filters)}
          options={STATUS_OPTIONS}
          onChange={status => setFilters({ ...filters, status })}
        />
      </ListToolbar>
      <RecordList
        list={list}
        emptyState={emptyState}
        renderRecord={job => <JobCard job={job} />}
      />
    </StackScreen>
  );
};

export default JobsScreen;
