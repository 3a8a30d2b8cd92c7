// Joins a company from an invite link.
import AuthFrame from '../../components/auth/AuthFrame';
import JoinForm from '../../components/auth/JoinForm';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import QueryLoader from '../../components/common/QueryLoader';
import { useInvite } from '../../hooks/useInvite';

const JoinScreen = ({ navigation, route }) => {
  const { inviteToken } = route.params;
  const query = useInvite(inviteToken);
  const invite = query.data;
  return (
    <AuthFrame
      title={`Join ${invite?.companyName ?? 'your team'}`}
      message={
        invite &&
        `${invite.inviterName} invited you to work together on Eavesline.`
      }
    >
      {query.error?.code === 'not_found' ? (
        <Notice tone="amber" message={query.error.message} />
      ) : (
        <QueryLoader query={query}>
          {({ email }) => (
            <JoinForm
              key={inviteToken}
              inviteToken={inviteToken}
              email={email}
            />
          )}
        </QueryLoader>
      )}
      <Button
        variant="text"
        label="Already joined? Sign in"
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthFrame>
  );
};

export default JoinScreen;
