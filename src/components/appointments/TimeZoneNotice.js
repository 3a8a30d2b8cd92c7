// Names the company's time zone when the device's clock shows another time.
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import Notice from '../common/Notice';

const TimeZoneNotice = () => {
  const label = useTimeZoneLabel();
  return (
    label && <Notice icon="web-clock" message={`Times are in ${label}.`} />
  );
};

export default TimeZoneNotice;
