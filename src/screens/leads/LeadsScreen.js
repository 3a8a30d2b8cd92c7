// The Leads tab: every lead, highest score first, with search, filters and bulk assignment.
import { useState } from 'react';
import { formatNumber } from '../../../domain/numbers';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import TabScreen from '../../components/layout/TabScreen';
import LeadFilters from '../../components/leads/LeadFilters';
import LeadList from '../../components/leads/LeadList';
import LeadSelectionButton from '../../components/leads/LeadSelectionButton';
import { useSyncStatus } from '../../hooks/useAccount';
import { useLeadList } from '../../hooks/useLeadList';
import { useLeadSelection } from '../../hooks/useLeadSelection';
import { useOpenLeadCount } from '../../hooks/useOpenLeadCount';

const NO_FILTERS = { q: '', status: null, source: null, assigneeId: null };
const ALL_STATUSES = { status: 'all' };

const LeadsEmptyState = ({ filters, onChangeFilters, onAddLead }) => {
  const hasClosedLeads = useLeadList(ALL_STATUSES).matchCount > 0;
  if (Object.values(filters).some(Boolean)) {
    return (
      <EmptyState
        icon="magnify"
        title="No leads match"
        message="Try another search or filter."
        actionLabel="Clear filters"
        onAction={() => onChangeFilters(NO_FILTERS)}
      />
    );
  }
  return hasClosedLeads ? (
    <EmptyState
      icon="check-all"
      title="No open leads"
      message="New website requests will appear here."
      actionLabel="Show won and lost"
      onAction={() => onChangeFilters({ ...filters, status: 'all' })}
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title="No leads yet — website requests will appear here"
      actionLabel="Add lead"
      onAction={onAddLead}
    />
  );
};

const LeadsScreen = ({ navigation }) => {
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = useLeadList(filters);
  const selection = useLeadSelection();
  const { hasSynced } = useSyncStatus();
  const { count, isLowerBound } = useOpenLeadCount();
  const addLead = () => navigation.navigate('LeadForm');

  return (
    <TabScreen
      title="Leads"
      subtitle={
        hasSynced
          ? `${formatNumber(count)}${isLowerBound ? '+' : ''} open · highest score first`
          : 'Highest score first'
      }
      actions={
        <>
          <LeadSelectionButton isOnHeader list={list} selection={selection} />
          {!selection.selectedIds && (
            <IconButton
              isOnHeader
              icon="plus"
              label="New lead"
              onPress={addLead}
            />
          )}
        </>
      }
    >
      <LeadFilters
        filters={filters}
        onChange={setFilters}
        onFocusSearch={list.prepareSearch}
      />
      <LeadList
        list={list}
        selection={selection}
        emptyState={
          <LeadsEmptyState
            filters={filters}
            onChangeFilters={setFilters}
            onAddLead={addLead}
          />
        }
      />
    </TabScreen>
  );
};

export default LeadsScreen;
