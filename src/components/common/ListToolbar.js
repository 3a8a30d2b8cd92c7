// The search field and filter chips above a list.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Row from './Row';

const ListToolbar = ({ search, children }) => (
  <View style={[styles.toolbar, !children && styles.withoutFilters]}>
    {search}
    {children ? (
      <Row wraps style={styles.filters}>
        {children}
      </Row>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  toolbar: { padding: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  withoutFilters: { paddingBottom: spacing.md },
  filters: { rowGap: 0, columnGap: 6 },
});

export default ListToolbar;
