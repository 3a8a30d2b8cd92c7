// Steps through weeks. The label opens a list of months, for longer jumps.
import range from 'lodash-es/range.js';
import moment from 'moment';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getWeekStart } from '../../../domain/scheduleLayout';
import { addDays, DATE_FORMAT, formatDate } from '../../../domain/time';
import { spacing } from '../../constants/theme';
import { showActionMenu } from '../../services/feedback';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

const MONTH_OFFSETS = range(-3, 10);

const formatWeek = date => {
  const firstDate = getWeekStart(date);
  const lastDate = addDays(firstDate, 6);
  const isOneMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  return `${formatDate(firstDate, 'MMM D')} – ${formatDate(lastDate, isOneMonth ? 'D' : 'MMM D')}`;
};

const WeekNavigator = ({ date, onChange }) => {
  const chooseMonth = () =>
    showActionMenu(
      'Go to',
      MONTH_OFFSETS.map(offset => {
        const month = moment.utc(date).startOf('month').add(offset, 'months');
        return {
          label: month.format('MMMM YYYY'),
          onPress: () => onChange(month.format(DATE_FORMAT)),
        };
      }),
    );
  return (
    <Row style={styles.navigator}>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        color="action"
        onPress={() => onChange(addDays(date, -7))}
      />
      <Button
        variant="text"
        label={formatWeek(date)}
        onPress={chooseMonth}
        style={styles.label}
      />
      <IconButton
        icon="chevron-right"
        label="Next week"
        color="action"
        onPress={() => onChange(addDays(date, 7))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  navigator: { gap: 0, marginHorizontal: -spacing.md },
  // Fits the longest label, so Next week stays under the thumb.
  label: { minWidth: 124, paddingHorizontal: 0 },
});

export default memo(WeekNavigator);
