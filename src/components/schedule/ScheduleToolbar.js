// The Schedule's controls: Day or Week, Mine or Team, the week, and one person.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useActiveUsers } from '../../hooks/useRecords';
import { toOptions, toUserOptions } from '../../utils/toOptions';
import Columns from '../common/Columns';
import FilterChip from '../common/FilterChip';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import WeekNavigator from './WeekNavigator';

const VIEW_OPTIONS = toOptions({ day: 'Day', week: 'Week' });
const SCOPE_OPTIONS = toOptions({ mine: 'Mine', team: 'Team' });

/** `filters` is `{ view, scope, personId }`. */
const ScheduleToolbar = ({
  filters,
  date,
  isWide,
  onChangeFilters,
  onChangeDate,
}) => {
  const users = useActiveUsers();
  return (
    <View style={isWide && styles.wideToolbar}>
      <View style={isWide && styles.wideSwitches}>
        <Columns minColumnWidth={110}>
          <SegmentedControl
            label="View"
            value={filters.view}
            options={VIEW_OPTIONS}
            onChange={view => onChangeFilters({ ...filters, view })}
          />
          <SegmentedControl
            label="Whose schedule"
            value={filters.scope}
            options={SCOPE_OPTIONS}
            onChange={scope => onChangeFilters({ ...filters, scope })}
          />
        </Columns>
      </View>
      <Row wraps style={isWide && styles.fill}>
        <WeekNavigator date={date} onChange={onChangeDate} />
        {filters.scope === 'team' && (
          <View style={styles.personFilter}>
            <FilterChip
              label="Person"
              value={filters.personId}
              options={[
                { value: null, label: 'Everyone' },
                ...toUserOptions(users),
              ]}
              onChange={personId => onChangeFilters({ ...filters, personId })}
            />
          </View>
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  wideToolbar: {
    flexDirection: 'row',
    gap: spacing.xl,
    marginBottom: spacing.md,
  },
  wideSwitches: { width: 340 },
  personFilter: { flex: 1, minWidth: 84, alignItems: 'flex-end' },
  fill: { flex: 1 },
});

export default memo(ScheduleToolbar);
