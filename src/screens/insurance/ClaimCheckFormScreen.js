// Adds, edits or removes a carrier's check, and records it as a payment once the company holds it.
import { booleanField } from '../../../domain/fields';
import {
  buildCheckPayment,
  CLAIM_ENTRY_SCHEMAS,
  findCheckPayment,
} from '../../../domain/insuranceClaims';
import RemoveEntryButton from '../../components/billing/RemoveEntryButton';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import { withClaim } from '../../components/jobs/withRecord';
import { useClaimEntry } from '../../hooks/useClaimEntry';
import { useForm } from '../../hooks/useForm';
import { useLeadJobs } from '../../hooks/useLeadJobs';
import { useRecordPayment } from '../../hooks/useRecordPayment';
import { useToday } from '../../hooks/useToday';

const schema = CLAIM_ENTRY_SCHEMAS.checks.shape({
  isHandedOver: booleanField('Handed over'),
});

const ClaimCheckFormScreen = ({ claim, route, navigation }) => {
  const today = useToday();
  const recordPayment = useRecordPayment();
  const { entryId, entry, saveEntry, removeEntry } = useClaimEntry(
    claim,
    'checks',
    route.params.entryId,
  );
  const jobs = useLeadJobs(claim.id);
  const activeJob = jobs.find(job => job.status !== 'cancelled');
  const recordedPayment = entry && findCheckPayment(entry, jobs);
  const form = useForm({
    schema,
    initialValues: { ...schema.getDefault(), receivedDate: today, ...entry },
    onSubmit: async ({ isHandedOver, ...check }) => {
      const payment = buildCheckPayment(
        claim,
        { ...check, id: entryId },
        today,
      );
      if (!isHandedOver || (await recordPayment(activeJob, payment))) {
        await saveEntry(check);
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      title="Check from carrier"
      subtitle={claim.carrier}
      form={form}
      submitLabel="Save check"
      actions={
        entry && (
          <RemoveEntryButton
            noun="check"
            message="The carrier will owe this amount again. Payments on the job don’t change."
            onRemove={removeEntry}
          />
        )
      }
    >
      <Card>
        <TextField name="amount" label="Amount" kind="money" />
        <DateTimeField name="receivedDate" label="Date received" />
        <TextField name="reference" label="Check number" />
        {activeJob && !recordedPayment && (
          <SwitchField
            name="isHandedOver"
            label="Handed over to us"
            detail="Also records it as a payment on the job."
          />
        )}
      </Card>
      {recordedPayment && (
        <Notice
          message={
            recordedPayment.voidedAt
              ? 'This check’s payment was voided. If you still have the money, record it on the job again.'
              : 'This check was recorded as a payment on the job. Editing it here doesn’t change that payment.'
          }
        />
      )}
    </FormScreen>
  );
};

export default withClaim(ClaimCheckFormScreen, 'Check from carrier');
