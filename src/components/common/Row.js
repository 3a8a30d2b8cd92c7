// Lays children out horizontally, centered on the cross axis. `gap` is a spacing token.
import mapValues from 'lodash-es/mapValues.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

const Row = ({ gap = 'sm', wraps = false, style, ...viewProps }) => (
  <View
    style={[styles.row, gapStyles[gap], wraps && styles.wrapping, style]}
    {...viewProps}
  />
);

export const gapStyles = StyleSheet.create(
  mapValues(spacing, gap => ({ gap })),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

export default Row;
