// Shown when an invite link is opened on a device that is already signed in.
import EmptyState from '../../components/common/EmptyState';
import QueryLoader from '../../components/common/QueryLoader';
import StackScreen from '../../components/layout/StackScreen';
import { useCurrentUser } from '../../hooks/useAccount';
import { useInvite } from '../../hooks/useInvite';
import { useSignOut } from '../../hooks/useSignOut';

const JoinWhileSignedInScreen = ({ route }) => {
  const user = useCurrentUser();
  const query = useInvite(route.params.inviteToken);
  const signOut = useSignOut();
  return (
    <StackScreen title="Invite">
      <QueryLoader query={query}>
        {invite => (
          <EmptyState
            icon="account-switch-outline"
            title={`You’re signed in as ${user.name}`}
            message={`To join ${invite.companyName} as ${invite.email}, sign out and open the link again.`}
            actionLabel="Sign out"
            onAction={signOut}
          />
        )}
      </QueryLoader>
    </StackScreen>
  );
};

export default JoinWhileSignedInScreen;
