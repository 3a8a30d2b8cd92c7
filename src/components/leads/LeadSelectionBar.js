// The bar under a lead list in selection mode.
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import Button from '../common/Button';
import Row from '../common/Row';

const LeadSelectionBar = ({
  selectedCount,
  bottomInset,
  onSelectAll,
  onAssign,
}) => (
  <Row
    wraps
    gap="md"
    style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}
  >
    <Button variant="secondary" label="Select all" onPress={onSelectAll} />
    <Button
      label={
        selectedCount > 0
          ? `Assign ${formatCount(selectedCount, 'lead')}`
          : 'Tap leads to assign'
      }
      disabled={selectedCount === 0}
      onPress={onAssign}
      style={styles.assign}
    />
  </Row>
);

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  assign: { flexGrow: 1 },
});

export default LeadSelectionBar;
