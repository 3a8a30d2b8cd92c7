// The company's staff and its open invites.
import sortBy from 'lodash-es/sortBy.js';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import ListGroup from '../../components/common/ListGroup';
import LoadingState from '../../components/common/LoadingState';
import StackScreen from '../../components/layout/StackScreen';
import InviteRow from '../../components/team/InviteRow';
import TeamMemberRow from '../../components/team/TeamMemberRow';
import { useAccount, useSyncStatus } from '../../hooks/useAccount';
import {
  useActiveUsers,
  useRecords,
  useRecordsWhere,
} from '../../hooks/useRecords';
import { formatCount } from '../../utils/formatCount';

const TeamScreen = ({ navigation }) => {
  const { synchronizer } = useAccount();
  const { hasSynced, error } = useSyncStatus();
  const activeUsers = useActiveUsers();
  const inactiveUsers = sortBy(
    useRecordsWhere('users', 'active', false),
    'name',
  );
  const invites = sortBy(useRecords('invites'), 'email');

  const renderUser = user => (
    <TeamMemberRow
      key={user.id}
      user={user}
      onPress={() => navigation.navigate('TeamMember', { userId: user.id })}
    />
  );

  if (!hasSynced) {
    return (
      <StackScreen title="Team">
        {error ? (
          <ErrorState error={error} onRetry={synchronizer.sync} />
        ) : (
          <LoadingState />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="Team"
      subtitle={formatCount(activeUsers.length, 'person', 'people')}
      footer={
        <Button
          label="Invite someone"
          icon="account-plus-outline"
          onPress={() => navigation.navigate('InviteForm')}
        />
      }
    >
      <ListGroup caption="On the team">{activeUsers.map(renderUser)}</ListGroup>
      {invites.length > 0 && (
        <ListGroup caption="Invited">
          {invites.map(invite => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </ListGroup>
      )}
      {inactiveUsers.length > 0 && (
        <ListGroup caption="Deactivated">
          {inactiveUsers.map(renderUser)}
        </ListGroup>
      )}
      {activeUsers.length === 1 && invites.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title="It’s just you for now"
          message="Invite your estimators and crew leads to share the schedule."
        />
      )}
    </StackScreen>
  );
};

export default TeamScreen;
