// Renders the result of useLeadList, with the assignment bar while `selection` is active.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import RecordList from '../common/RecordList';
import LeadCard from './LeadCard';
import LeadSelectionBar from './LeadSelectionBar';

const LeadList = ({ list, selection, emptyState, bottomInset = 0 }) => {
  const navigation = useNavigation();
  const openLead = useCallback(
    lead => navigation.navigate('LeadDetail', { leadId: lead.id }),
    [navigation],
  );
  return (
    <>
      <RecordList
        list={list}
        emptyState={emptyState}
        renderRecord={lead => (
          <LeadCard
            lead={lead}
            now={list.now}
            isSelected={selection.selectedIds?.includes(lead.id)}
            onOpen={openLead}
            onToggle={selection.toggleLead}
          />
        )}
      />
      {selection.selectedIds && (
        <LeadSelectionBar
          selectedCount={selection.selectedIds.length}
          bottomInset={bottomInset}
          onSelectAll={() => selection.selectLeads(list.listAllMatches())}
          onAssign={selection.assignSelection}
        />
      )}
    </>
  );
};

export default LeadList;
