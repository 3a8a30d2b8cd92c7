// Names the company's time zone when the device's clock shows another time.
import { toZonedMoment } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import Notice from '../common/Notice';

const TimeZoneNotice = () => {
  const { timeZone } = useCompany();
  const now = new Date();
  const companyTime = toZonedMoment(now, timeZone);
  const city = timeZone.split('/').pop().replace(/_/g, ' ');
  return (
    companyTime.utcOffset() !== -now.getTimezoneOffset() && (
      <Notice
        icon="web-clock"
        message={`Times are in ${city} time (${companyTime.zoneAbbr()}).`}
      />
    )
  );
};

export default TimeZoneNotice;
