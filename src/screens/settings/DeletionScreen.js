// Requests deletion of the company, or of the user's own account.
import { deletionRequestSchema } from '../../../domain/accounts';
import { isLastOwner } from '../../../domain/team';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import DeletionEffectsCard from '../../components/settings/DeletionEffectsCard';
import IdentityFields, {
  BLANK_IDENTITY,
} from '../../components/settings/IdentityFields';
import { useCompany, useCurrentUser, useIsOwner } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useActiveUsers } from '../../hooks/useRecords';
import { useUnsentEntries } from '../../hooks/useUnsentEntries';
import { useOnlineCall } from '../../hooks/useWrites';
import { requestDeletion } from '../../services/accountService';
import { confirmAction, showToast } from '../../services/feedback';
import { formatCount } from '../../utils/formatCount';
import { toOptions } from '../../utils/toOptions';

const SCOPE_OPTIONS = toOptions({
  account: 'Just my account',
  company: 'The whole company',
});
const SUBMIT_LABELS = {
  account: 'Delete my account',
  company: 'Delete company',
};

const DeletionScreen = ({ navigation }) => {
  const company = useCompany();
  const isOwner = useIsOwner();
  const isOnlyOwner = isLastOwner(useCurrentUser(), useActiveUsers());
  const unsentCount = useUnsentEntries().length;
  const callOnline = useOnlineCall();

  const form = useForm({
    schema: deletionRequestSchema,
    initialValues: {
      ...BLANK_IDENTITY,
      scope: isOnlyOwner ? 'company' : 'account',
    },
    onSubmit: async fields => {
      const isConfirmed = await confirmAction({
        title: `Delete ${fields.scope === 'company' ? company.name : 'your account'}?`,
        message: 'You can’t undo this.',
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (isConfirmed) {
        // The sync that follows is answered with account_closed, which erases this device's data.
        await callOnline(requestDeletion, fields);
        showToast('Deletion requested. Check your e-mail.');
      }
    },
  });
  const { scope } = form.values;

  return (
    <FormScreen
      title="Request data deletion"
      form={form}
      submitLabel={SUBMIT_LABELS[scope]}
      submitVariant="danger"
    >
      {isOwner && !isOnlyOwner && (
        <SegmentedField
          name="scope"
          label="What to delete"
          options={SCOPE_OPTIONS}
        />
      )}
      <DeletionEffectsCard scope={scope} />
      {unsentCount > 0 && (
        <Notice
          tone="amber"
          message={`${formatCount(unsentCount, 'unsent change')} on this device will be lost.`}
        />
      )}
      {scope === 'company' && (
        <Notice message="You may need your records for taxes and warranties.">
          <Button
            variant="secondary"
            icon="download-outline"
            label="Export data first"
            onPress={() => navigation.navigate('Export')}
          />
        </Notice>
      )}
      <Card>
        <IdentityFields />
      </Card>
    </FormScreen>
  );
};

export default DeletionScreen;
