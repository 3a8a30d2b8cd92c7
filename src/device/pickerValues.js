// Converts between field values and the Date objects of the native date and time picker.
import moment from 'moment';
import { DATE_FORMAT, formatDate } from '../../domain/time';

const TIME_FORMAT = 'HH:mm';

export const PICKER_MODES = {
  // Local noon stays on its day through any clock change.
  date: {
    icon: 'calendar-outline',
    toDate: value =>
      moment(value || undefined)
        .hour(12)
        .toDate(),
    toValue: date => moment(date).format(DATE_FORMAT),
    formatLabel: value => formatDate(value, 'ddd, MMM D, YYYY'),
  },
  // GMT has no clock changes, so every wall-clock time exists exactly once.
  time: {
    icon: 'clock-outline',
    timeZoneName: 'GMT',
    toDate: value => moment.utc(value || '09:00', TIME_FORMAT).toDate(),
    toValue: date => moment.utc(date).format(TIME_FORMAT),
    formatLabel: value => moment.utc(value, TIME_FORMAT).format('h:mm A'),
  },
};
