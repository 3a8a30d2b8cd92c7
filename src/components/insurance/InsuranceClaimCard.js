// The link from a lead or its job to the insurance claim.
import { useNavigation } from '@react-navigation/native';
import { calculateClaim } from '../../../domain/insuranceClaims';
import { formatMoney } from '../../../domain/numbers';
import { useInsuranceClaim } from '../../hooks/useInsuranceClaim';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SyncBadge from '../sync/SyncBadge';

const describeClaim = claim =>
  claim.replacementCost
    ? `${claim.carrier} still owes ${formatMoney(calculateClaim(claim, []).carrierOwes)}`
    : `${claim.carrier} · no estimate yet`;

const InsuranceClaimCard = ({ leadId }) => {
  const navigation = useNavigation();
  const claim = useInsuranceClaim(leadId);
  return (
    <ListGroup>
      <ListRow
        icon="shield-home-outline"
        title="Insurance claim"
        detail={
          claim ? describeClaim(claim) : 'Add the carrier and its figures'
        }
        trailing={claim?.syncState && <SyncBadge record={claim} />}
        onPress={() =>
          navigation.navigate(claim ? 'ClaimDetail' : 'ClaimForm', { leadId })
        }
      />
    </ListGroup>
  );
};

export default InsuranceClaimCard;
