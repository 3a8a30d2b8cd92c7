// The lead list's search field and its status, source and assignee filters.
import {
  getDefaultStatusFilter,
  LEAD_SOURCE_LABELS,
  LEAD_STATUS_LABELS,
  UNASSIGNED,
} from '../../../domain/leads';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { toOptions } from '../../utils/toOptions';
import FilterChip from '../common/FilterChip';
import ListToolbar from '../common/ListToolbar';
import SearchInput from '../forms/SearchInput';

const STATUS_OPTIONS = toOptions({
  open: 'Open',
  ...LEAD_STATUS_LABELS,
  all: 'All',
});
const SOURCE_OPTIONS = [
  { value: null, label: 'Any source' },
  ...toOptions(LEAD_SOURCE_LABELS),
];

const LeadFilters = ({ filters, onChange, onFocusSearch }) => {
  const assigneeOptions = [
    { value: null, label: 'Anyone' },
    ...useAssigneeOptions(UNASSIGNED),
  ];
  return (
    <ListToolbar
      search={
        <SearchInput
          label="Search leads"
          placeholder="Name, phone or address"
          value={filters.q}
          onFocus={onFocusSearch}
          onChangeText={q => onChange({ ...filters, q })}
        />
      }
    >
      <FilterChip
        label="Status"
        value={filters.status ?? getDefaultStatusFilter(filters.q)}
        options={STATUS_OPTIONS}
        onChange={status =>
          onChange({
            ...filters,
            status:
              status === getDefaultStatusFilter(filters.q) ? null : status,
          })
        }
      />
      <FilterChip
        label="Source"
        value={filters.source}
        options={SOURCE_OPTIONS}
        onChange={source => onChange({ ...filters, source })}
      />
      <FilterChip
        label="Assignee"
        value={filters.assigneeId}
        options={assigneeOptions}
        onChange={assigneeId => onChange({ ...filters, assigneeId })}
      />
    </ListToolbar>
  );
};

export default LeadFilters;
