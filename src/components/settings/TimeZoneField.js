// The company's time zone: the US zones, plus the saved zone and this device's when they are others.
import { useField } from 'formik';
import uniq from 'lodash-es/uniq.js';
import moment from 'moment-timezone';
import { formatInstant } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import SelectField from '../forms/SelectField';

const US_ZONE_LABELS = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
};

const TimeZoneField = () => {
  const [, { initialValue }] = useField('timeZone');
  const now = useNow();
  const timeZones = uniq([
    ...Object.keys(US_ZONE_LABELS),
    initialValue,
    moment.tz.guess(),
  ]);
  return (
    <SelectField
      name="timeZone"
      label="Time zone"
      hint="The schedule and quote dates use it."
      options={timeZones.map(timeZone => ({
        value: timeZone,
        label: US_ZONE_LABELS[timeZone] ?? timeZone.replace(/_/g, ' '),
        detail: `${formatInstant(now, timeZone, 'h:mm A')} now`,
      }))}
    />
  );
};

export default TimeZoneField;
