// Names the company's time zone, such as `Chicago time (CST)`. Null when the device's clock agrees with it.
import { toZonedMoment } from '../../domain/time';
import { useCompany } from './useAccount';

export const useTimeZoneLabel = () => {
  const { timeZone } = useCompany();
  const now = new Date();
  const companyTime = toZonedMoment(now, timeZone);
  const city = timeZone.split('/').pop().replace(/_/g, ' ');
  return companyTime.utcOffset() === -now.getTimezoneOffset()
    ? null
    : `${city} time (${companyTime.zoneAbbr()})`;
};
