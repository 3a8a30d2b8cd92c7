// The panel around the open item of a list from useListEditor.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import Button from '../common/Button';
import Row from '../common/Row';

const ItemEditorFrame = ({ editor, children }) => (
  <View style={styles.panel}>
    {children}
    <Row wraps style={styles.actions}>
      <Button
        label="Remove"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={editor.removeItem}
      />
      <Button
        label="Done"
        icon="check"
        variant="secondary"
        onPress={editor.closeItem}
      />
    </Row>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    marginVertical: spacing.xs,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTint,
  },
  actions: { justifyContent: 'space-between' },
});

export default ItemEditorFrame;
