// Renders the result of useLeadList, with the assignment bar while `selection` is active.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.container}>
      {selection.selectedIds && (
        <LeadSelectionBar
          selectedCount={selection.selectedIds.length}
          bottomInset={bottomInset}
          onSelectAll={() => selection.selectLeads(list.listAllMatches())}
          onAssign={selection.assignSelection}
        />
      )}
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
    </View>
  );
};

const styles = StyleSheet.create({
  // The bar is drawn below the endless list, but a keyboard or a screen reader must reach it first.
  container: { flex: 1, flexDirection: 'column-reverse' },
});

export default LeadList;
