// A lead's insurance claim: who owes what, supplements, checks and the adjuster.
import { formatDate } from '../../../domain/time';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import IconButton from '../../components/common/IconButton';
import LabeledValue from '../../components/common/LabeledValue';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import ContactCard from '../../components/customers/ContactCard';
import ClaimAmountsCards from '../../components/insurance/ClaimAmountsCards';
import ClaimEntriesCards from '../../components/insurance/ClaimEntriesCards';
import { withClaim } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import SyncBadge from '../../components/sync/SyncBadge';
import { useCallContact } from '../../hooks/useCallContact';
import { useLeadJobs } from '../../hooks/useLeadJobs';

const NOT_KNOWN = 'Not known yet';

const AdjusterCard = ({ name, phone, email }) => {
  const callContact = useCallContact();
  return name || phone || email ? (
    <ContactCard
      title={name ? `Adjuster: ${name}` : 'Adjuster'}
      contact={{ phone, email }}
      action={
        phone && (
          <Button
            variant="text"
            icon="phone"
            label="Call"
            onPress={() => callContact({ phone, name })}
          />
        )
      }
    />
  ) : null;
};

const ClaimDetailScreen = ({ claim, navigation }) => {
  const jobs = useLeadJobs(claim.id);
  return (
    <StackScreen
      title="Insurance claim"
      subtitle={claim.carrier}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit claim"
          onPress={() => navigation.navigate('ClaimForm', { leadId: claim.id })}
        />
      }
    >
      {claim.syncState && (
        <Row>
          <SyncBadge record={claim} />
        </Row>
      )}
      <Card>
        <Columns>
          <LabeledValue
            label="Claim number"
            value={claim.claimNumber || NOT_KNOWN}
          />
          <LabeledValue
            label="Date of loss"
            value={claim.dateOfLoss ? formatDate(claim.dateOfLoss) : NOT_KNOWN}
          />
        </Columns>
      </Card>
      {claim.replacementCost ? (
        <ClaimAmountsCards claim={claim} jobs={jobs} />
      ) : (
        <Notice message="When the adjuster’s estimate arrives, edit the claim and add its figures to see who owes what." />
      )}
      <ClaimEntriesCards claim={claim} jobs={jobs} />
      <AdjusterCard
        name={claim.adjusterName}
        phone={claim.adjusterPhone}
        email={claim.adjusterEmail}
      />
    </StackScreen>
  );
};

export default withClaim(ClaimDetailScreen, 'Insurance claim');
