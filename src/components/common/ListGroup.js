// A white group of rows under an uppercase caption, as in Settings.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, spacing } from '../../constants/theme';
import { useFirstRows } from '../../hooks/useFirstRows';
import Text from './Text';

const ROWS_PER_SCREEN = 10;

const ListGroup = ({ caption, children }) => {
  const rows = useFirstRows(Children.toArray(children), ROWS_PER_SCREEN);
  return (
    <View style={styles.group}>
      {caption ? (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
      <View style={styles.rows}>
        {rows.map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  caption: {
    marginTop: spacing.xs,
    marginLeft: spacing.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
  rows: { ...cardSurface, paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});

export default ListGroup;
