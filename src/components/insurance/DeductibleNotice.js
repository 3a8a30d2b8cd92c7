// Mounted beside a discount or a credit. Renders only when the lead has an insurance claim.
import { DEDUCTIBLE_WARNING } from '../../../domain/insuranceClaims';
import { useCachedRecord } from '../../hooks/useRecords';
import Notice from '../common/Notice';

const DeductibleNotice = ({ leadId }) => {
  const lead = useCachedRecord('leads', leadId);
  const claim = useCachedRecord('insuranceClaims', leadId);
  return claim || lead?.insuranceClaim ? (
    <Notice tone="amber" icon="alert-outline" message={DEDUCTIBLE_WARNING} />
  ) : null;
};

export default DeductibleNotice;
