// A RecordList under a search field and a status filter. `filters` is `{ q, status }`, and
// `emptyState` shows when the list is empty with neither in use.
import SearchInput from '../forms/SearchInput';
import EmptyState from './EmptyState';
import FilterChip from './FilterChip';
import ListToolbar from './ListToolbar';
import RecordList from './RecordList';

export const NO_FILTERS = { q: '', status: null };

const StatusFilteredList = ({
  pluralNoun,
  searchPlaceholder,
  filters,
  onChangeFilters,
  statusOptions,
  selectedStatus = filters.status,
  emptyState,
  ...listProps
}) => (
  <>
    <ListToolbar
      search={
        <SearchInput
          label={`Search ${pluralNoun}`}
          placeholder={searchPlaceholder}
          value={filters.q}
          onChangeText={q => onChangeFilters({ ...filters, q })}
        />
      }
    >
      <FilterChip
        label="Status"
        value={selectedStatus}
        options={statusOptions}
        onChange={status => onChangeFilters({ ...filters, status })}
      />
    </ListToolbar>
    <RecordList
      emptyState={
        filters.q || filters.status ? (
          <EmptyState
            icon="magnify"
            title={`No ${pluralNoun} match`}
            message="Try another search or status."
            actionLabel="Clear filters"
            onAction={() => onChangeFilters(NO_FILTERS)}
          />
        ) : (
          emptyState
        )
      }
      {...listProps}
    />
  </>
);

export default StatusFilteredList;
