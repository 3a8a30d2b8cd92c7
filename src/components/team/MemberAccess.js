// What an owner can do about a person's access: change their role, deactivate or reactivate them.
import { useNavigation } from '@react-navigation/native';
import { isLastOwner } from '../../../domain/team';
import { useAction } from '../../hooks/useAction';
import { useActiveUsers } from '../../hooks/useRecords';
import { useOnlineCall } from '../../hooks/useWrites';
import { showToast } from '../../services/feedback';
import { reactivateUser } from '../../services/teamService';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RoleCard from './RoleCard';

const MemberAccess = ({ user }) => {
  const navigation = useNavigation();
  const activeUsers = useActiveUsers();
  const callOnline = useOnlineCall();
  const [restoreAccess, isRestoring] = useAction(async () => {
    await callOnline(reactivateUser, user.id);
    showToast(`${user.name} can sign in again`);
  });

  if (user.deletionRequestedAt) {
    return (
      <Notice message="They deleted their account. To bring them back, send a new invite." />
    );
  }
  if (!user.active) {
    return (
      <>
        <Notice tone="amber" message="Deactivated. They can’t sign in." />
        <Button
          label="Reactivate"
          isBusy={isRestoring}
          onPress={restoreAccess}
        />
      </>
    );
  }
  if (isLastOwner(user, activeUsers)) {
    return (
      <Notice message="You’re the only owner. To step down or leave, make someone else an owner first." />
    );
  }
  return (
    <>
      <RoleCard user={user} />
      <ListGroup>
        <ListRow
          title="Deactivate"
          icon="account-off-outline"
          isDestructive
          onPress={() =>
            navigation.navigate('Deactivation', { userId: user.id })
          }
        />
      </ListGroup>
    </>
  );
};

export default MemberAccess;
