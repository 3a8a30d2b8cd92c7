// In the wide layout, outlines the list row whose record is open in the detail pane.
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, spacing } from '../../constants/theme';

/** The route params of the screen that was opened from the list. */
export const OpenRecordContext = createContext(undefined);

const OpenRecordMarker = ({ recordId }) => {
  const params = useContext(OpenRecordContext) ?? {};
  return (
    Object.values(params).includes(recordId) && (
      <View testID="open-record-marker" style={styles.outline} />
    )
  );
};

const styles = StyleSheet.create({
  // Inset by the padding of a RecordList row.
  outline: {
    position: 'absolute',
    top: 0,
    bottom: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    borderWidth: 2,
    borderRadius: cardSurface.borderRadius,
    borderColor: colors.action,
    pointerEvents: 'none',
  },
});

export default OpenRecordMarker;
