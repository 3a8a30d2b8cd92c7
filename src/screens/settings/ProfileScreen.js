// Edits the user's own name and phone.
import { profileSchema } from '../../../domain/accounts';
import Card from '../../components/common/Card';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { useCurrentUser } from '../../hooks/useAccount';
import { useProfileForm } from '../../hooks/useProfileForm';
import { updateProfile } from '../../services/accountService';

const ProfileScreen = () => {
  const user = useCurrentUser();
  const form = useProfileForm({
    schema: profileSchema,
    profile: user,
    updateProfile,
  });
  return (
    <FormScreen title="Your profile" subtitle={user.email} form={form}>
      <Card>
        <TextField
          name="name"
          label="Your name"
          kind="name"
          autoComplete="name"
          hint="Customers see it on your messages."
        />
        <TextField
          name="phone"
          label="Phone"
          kind="phone"
          hint="So your team can reach you."
        />
      </Card>
    </FormScreen>
  );
};

export default ProfileScreen;
