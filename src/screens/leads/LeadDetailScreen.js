// One lead: its score, contact and project, and everything that can be done with it.
import { LEAD_SOURCE_LABELS } from '../../../domain/leads';
import { formatAge } from '../../../domain/time';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import ContactActions from '../../components/customers/ContactActions';
import ContactCard from '../../components/customers/ContactCard';
import LeadJobCard from '../../components/jobs/LeadJobCard';
import BelowFold from '../../components/layout/BelowFold';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import LeadCustomerRow from '../../components/leads/LeadCustomerRow';
import LeadMenuButton from '../../components/leads/LeadMenuButton';
import LeadProjectCard from '../../components/leads/LeadProjectCard';
import LeadScoreCard from '../../components/leads/LeadScoreCard';
import LeadStatusFields from '../../components/leads/LeadStatusFields';
import LeadWorkCards from '../../components/leads/LeadWorkCards';
import OtherOpenLeadsNotice from '../../components/leads/OtherOpenLeadsNotice';
import { useLeadCustomer } from '../../hooks/useLeadCustomer';
import { useLeadStatus } from '../../hooks/useLeadStatus';
import { useMarkLeadRead } from '../../hooks/useMarkLeadRead';
import { useNow } from '../../hooks/useNow';

const SOURCE_SUBTITLES = { ...LEAD_SOURCE_LABELS, website: 'Website request' };

const LeadDetail = ({ lead, navigation }) => {
  const now = useNow();
  const { changeStatus, reopenLead } = useLeadStatus(lead);
  const { suggestedCustomers, convertLead, linkCustomer, unlinkCustomer } =
    useLeadCustomer(lead);
  useMarkLeadRead(lead);

  const target = { leadId: lead.id };
  const isLost = lead.status === 'lost';
  const editLead = () => navigation.navigate('LeadForm', target);

  return (
    <StackScreen
      title={lead.name}
      subtitle={`${SOURCE_SUBTITLES[lead.source]} · ${formatAge(lead.createdAt, now)}`}
      actions={
        <LeadMenuButton
          lead={lead}
          onEdit={editLead}
          onConvert={convertLead}
          onUnlink={unlinkCustomer}
          onMarkLost={() => changeStatus('lost')}
        />
      }
      footer={
        isLost ? (
          <Button icon="restore" label="Reopen lead" onPress={reopenLead} />
        ) : (
          <Button
            icon="file-document-edit-outline"
            label="Create quote"
            onPress={() => navigation.navigate('QuoteBuilder', target)}
          />
        )
      }
    >
      {isLost && (
        <Notice
          tone="amber"
          icon="close-circle-outline"
          message={`Lost: ${lead.lostReason ?? 'no reason recorded'}`}
        />
      )}
      <LeadScoreCard lead={lead} now={now}>
        <ContactActions contact={lead} target={target} onAddPhone={editLead} />
      </LeadScoreCard>
      <LeadStatusFields lead={lead} onChangeStatus={changeStatus} />
      {lead.customerId ? <LeadJobCard leadId={lead.id} /> : null}
      <ContactCard
        contact={lead}
        action={
          <Button
            variant="text"
            label="Edit"
            aria-label="Edit details"
            onPress={editLead}
          />
        }
      >
        <LeadCustomerRow
          lead={lead}
          suggestedCustomers={suggestedCustomers}
          onLink={linkCustomer}
        />
        <BelowFold>
          <OtherOpenLeadsNotice lead={lead} />
        </BelowFold>
      </ContactCard>
      <BelowFold>
        <LeadProjectCard lead={lead} />
        <LeadWorkCards lead={lead} />
      </BelowFold>
    </StackScreen>
  );
};

const LeadDetailScreen = ({ navigation, route }) => (
  <RecordLoader collectionName="leads" id={route.params.leadId} title="Lead">
    {lead => <LeadDetail key={lead.id} lead={lead} navigation={navigation} />}
  </RecordLoader>
);

export default LeadDetailScreen;
