// Adds, edits or removes a supplement: work that the adjuster's estimate left out.
import {
  CLAIM_ENTRY_SCHEMAS,
  SUPPLEMENT_STATUS_LABELS,
} from '../../../domain/insuranceClaims';
import RemoveEntryButton from '../../components/billing/RemoveEntryButton';
import Card from '../../components/common/Card';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import TextField from '../../components/forms/TextField';
import { withClaim } from '../../components/jobs/withRecord';
import { useClaimEntry } from '../../hooks/useClaimEntry';
import { useForm } from '../../hooks/useForm';
import { toOptions } from '../../utils/toOptions';

const schema = CLAIM_ENTRY_SCHEMAS.supplements;

const SupplementFormScreen = ({ claim, route, navigation }) => {
  const { entry, saveEntry, removeEntry } = useClaimEntry(
    claim,
    'supplements',
    route.params.entryId,
  );
  const form = useForm({
    schema,
    initialValues: entry ?? schema.getDefault(),
    onSubmit: async supplement => {
      await saveEntry(supplement);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={entry ? 'Supplement' : 'New supplement'}
      subtitle={claim.carrier}
      form={form}
      submitLabel="Save supplement"
      actions={
        entry && (
          <RemoveEntryButton
            noun="supplement"
            message="It will no longer count toward what the carrier owes."
            onRemove={removeEntry}
          />
        )
      }
    >
      <Card>
        <TextField name="description" label="Description" />
        <TextField name="amount" label="Amount" kind="money" />
        <SegmentedField
          name="status"
          label="Status"
          options={toOptions(SUPPLEMENT_STATUS_LABELS)}
        />
      </Card>
    </FormScreen>
  );
};

export default withClaim(SupplementFormScreen, 'Supplement');
