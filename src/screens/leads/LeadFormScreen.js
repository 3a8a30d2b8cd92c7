// Adds a lead, for a new contact or for `customerId`, or edits `leadId`.
import pick from 'lodash-es/pick.js';
import { canSeeLead, isOwner } from '../../../domain/access';
import {
  contactFields,
  LEAD_SOURCE_LABELS,
  leadSchema,
} from '../../../domain/leads';
import Card from '../../components/common/Card';
import ContactFields from '../../components/customers/ContactFields';
import FormScreen from '../../components/forms/FormScreen';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import RecordLoader from '../../components/layout/RecordLoader';
import ProjectFields from '../../components/leads/ProjectFields';
import { useCurrentUser } from '../../hooks/useAccount';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useContactForm } from '../../hooks/useContactForm';
import { useOfferJobAddressChange } from '../../hooks/useOfferJobAddressChange';
import { showToast } from '../../services/feedback';
import { toOptions } from '../../utils/toOptions';

/** `purpose` is what the user was doing when they needed a new lead. */
const continueWithLead = (navigation, leadId, purpose) => {
  if (purpose === 'appointment') {
    navigation.popTo(
      'AppointmentEditor',
      { newLeadId: leadId },
      { merge: true },
    );
  } else {
    navigation.replace(purpose === 'quote' ? 'QuoteBuilder' : 'LeadDetail', {
      leadId,
    });
  }
};

const LeadForm = ({ lead, customer, purpose, navigation }) => {
  const user = useCurrentUser();
  const assigneeOptions = useAssigneeOptions();
  const offerJobAddressChange = useOfferJobAddressChange();
  const form = useContactForm({
    schema: leadSchema,
    record: lead,
    defaults: {
      ...pick(customer, Object.keys(contactFields)),
      customerId: customer?.id ?? null,
      assigneeId: isOwner(user) ? null : user.id,
    },
    createWriteType: 'lead.create',
    updateWriteType: 'lead.update',
    onUpdate: ({ address }) =>
      address && offerJobAddressChange(lead.id, address),
    onCreate: leadId => {
      if (canSeeLead(user, form.values)) {
        continueWithLead(navigation, leadId, purpose);
      } else {
        showToast('Lead saved and handed over');
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      title={lead ? 'Edit lead' : 'New lead'}
      subtitle={customer && `For ${customer.name}`}
      form={form}
      submitLabel="Save lead"
    >
      <ContactFields ownIds={[lead?.id, form.values.customerId]} />
      <ProjectFields />
      <Card title="For the team">
        <SelectField
          name="source"
          label="Source"
          options={toOptions(LEAD_SOURCE_LABELS)}
        />
        {!lead && (
          <SelectField
            name="assigneeId"
            label="Assignee"
            options={assigneeOptions}
          />
        )}
        <TextField
          name="notes"
          label="Notes"
          kind="multiline"
          hint="Gate codes, dogs, the best time to call."
        />
      </Card>
    </FormScreen>
  );
};

const LeadFormScreen = ({ navigation, route }) => {
  const { leadId, customerId, purpose } = route.params ?? {};
  if (leadId) {
    return (
      <RecordLoader collectionName="leads" id={leadId} title="Edit lead">
        {lead => <LeadForm lead={lead} navigation={navigation} />}
      </RecordLoader>
    );
  }
  return customerId ? (
    <RecordLoader collectionName="customers" id={customerId} title="New lead">
      {customer => <LeadForm customer={customer} navigation={navigation} />}
    </RecordLoader>
  ) : (
    <LeadForm purpose={purpose} navigation={navigation} />
  );
};

export default LeadFormScreen;
