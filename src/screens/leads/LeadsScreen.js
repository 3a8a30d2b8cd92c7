// The Leads tab: every lead, highest score first, with search and filters.
import { useCallback, useMemo, useState } from 'react';
import {
  createLeadPredicate,
  LEAD_SORT_KEYS,
  LEAD_SOURCE_LABELS,
} from '../../../domain/leads';
import EmptyState from '../../components/common/EmptyState';
import FilterChip from '../../components/common/FilterChip';
import IconButton from '../../components/common/IconButton';
import ListToolbar from '../../components/common/ListToolbar';
import RecordList from '../../components/common/RecordList';
import SearchInput from '../../components/forms/SearchInput';
import TabScreen from '../../components/layout/TabScreen';
import LeadCard from '../../components/leads/LeadCard';
import { useNow } from '../../hooks/useNow';
import { useRecordList } from '../../hooks/useRecordList';
import { toOptions } from '../../utils/toOptions';

const NO_FILTERS = { q: '', source: null };
const SOURCE_OPTIONS = [
  { value: null, label: 'Any source' },
  ...toOptions(LEAD_SOURCE_LABELS),
];

const LeadsScreen = ({ navigation }) => {
  const now = useNow();
  const [filters, setFilters] = useState(NO_FILTERS);
  const predicate = useMemo(() => createLeadPredicate(filters), [filters]);
  const list = useRecordList('leads', {
    params: filters,
    predicate,
    sortKeys: LEAD_SORT_KEYS,
  });
  const openLead = useCallback(
    lead => navigation.navigate('LeadDetail', { leadId: lead.id }),
    [navigation],
  );
  const addLead = () => navigation.navigate('LeadForm');

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="magnify"
      title="No leads match"
      message="Try another search or filter."
      actionLabel="Clear filters"
      onAction={() => setFilters(NO_FILTERS)}
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title="No leads yet — website requests will appear here"
      actionLabel="Add lead"
      onAction={addLead}
    />
  );

  return (
    <TabScreen
      title="Leads"
      subtitle="Highest score first"
      actions={
        <IconButton isOnHeader icon="plus" label="New lead" onPress={addLead} />
      }
    >
      <ListToolbar
        search={
          <SearchInput
            label="Search leads"
            placeholder="Name, phone or address"
            value={filters.q}
            onChangeText={q => setFilters({ ...filters, q })}
          />
        }
      >
        <FilterChip
          label="Source"
          value={filters.source}
          options={SOURCE_OPTIONS}
          onChange={source => setFilters({ ...filters, source })}
        />
      </ListToolbar>
      <RecordList
        list={list}
        emptyState={emptyState}
        renderRecord={lead => (
          <LeadCard lead={lead} now={now} onOpen={openLead} />
        )}
      />
    </TabScreen>
  );
};

export default LeadsScreen;
