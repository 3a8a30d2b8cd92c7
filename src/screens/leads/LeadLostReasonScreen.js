// Marks a lead lost for a reason that the user types.
import { leadStatusSchema } from '../../../domain/leads';
import Card from '../../components/common/Card';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import RecordLoader from '../../components/layout/RecordLoader';
import { useForm } from '../../hooks/useForm';
import { useLeadStatus } from '../../hooks/useLeadStatus';

const LostReasonForm = ({ lead, navigation }) => {
  const { submitStatus } = useLeadStatus(lead);
  const form = useForm({
    schema: leadStatusSchema,
    initialValues: { status: 'lost', lostReason: lead.lostReason ?? '' },
    onSubmit: async ({ status, lostReason }) => {
      await submitStatus(status, lostReason);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title="Why was it lost?"
      subtitle={lead.name}
      form={form}
      submitLabel="Mark lost"
      submitVariant="danger"
    >
      <Card>
        <TextField
          autoFocus
          name="lostReason"
          label="Reason"
          kind="multiline"
          hint="You can reopen the lead at any time."
        />
      </Card>
    </FormScreen>
  );
};

const LeadLostReasonScreen = ({ navigation, route }) => (
  <RecordLoader collectionName="leads" id={route.params.leadId} title="Lead">
    {lead => <LostReasonForm lead={lead} navigation={navigation} />}
  </RecordLoader>
);

export default LeadLostReasonScreen;
