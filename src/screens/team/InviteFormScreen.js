// Invites someone to the team by e-mail.
import { emailSchema } from '../../../domain/accounts';
import { INVITE_LIFETIME_DAYS, ROLE_DESCRIPTIONS } from '../../../domain/team';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { useAnnounceInvite } from '../../hooks/useAnnounceInvite';
import { useForm } from '../../hooks/useForm';
import { useOnlineCall } from '../../hooks/useWrites';
import { sendInvite } from '../../services/teamService';

const InviteFormScreen = ({ navigation }) => {
  const callOnline = useOnlineCall();
  const announceInvite = useAnnounceInvite();
  const form = useForm({
    schema: emailSchema,
    initialValues: { email: '' },
    onSubmit: async ({ email }) => {
      announceInvite(await callOnline(sendInvite, email));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Invite someone" form={form} submitLabel="Send invite">
      <Card>
        <TextField
          name="email"
          label="Their e-mail"
          kind="email"
          autoComplete="off"
          hint={`They get a link that works for ${INVITE_LIFETIME_DAYS} days.`}
          enterKeyHint="send"
          onSubmitEditing={() => form.submit()}
        />
      </Card>
      <Card title="They join as a member">
        <Text variant="secondary">
          {ROLE_DESCRIPTIONS.member} You can make them an owner once they’ve
          joined.
        </Text>
      </Card>
    </FormScreen>
  );
};

export default InviteFormScreen;
