// Turns a lead list's selection mode on and off.
import IconButton from '../common/IconButton';

const LeadSelectionButton = ({ list, selection, isOnHeader }) => {
  if (selection.selectedIds) {
    return (
      <IconButton
        isOnHeader={isOnHeader}
        icon="close"
        label="Stop selecting"
        onPress={selection.endSelection}
      />
    );
  }
  return list.matchCount === 0 ? null : (
    <IconButton
      isOnHeader={isOnHeader}
      icon="checkbox-multiple-marked-outline"
      label="Select leads"
      onPress={() => selection.selectLeads([])}
    />
  );
};

export default LeadSelectionButton;
