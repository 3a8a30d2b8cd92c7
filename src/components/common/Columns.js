// Equal-width columns that stack when the screen is narrow or the text is large.
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { gapStyles } from './Row';

const Columns = ({ minColumnWidth = 136, gap = 'md', children }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, gapStyles[gap]]}>
      {Children.toArray(children).map(child => (
        <View
          key={child.key}
          style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default Columns;
