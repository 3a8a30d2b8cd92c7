// One person on the team.
import { formatPhone } from '../../../domain/phones';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import MemberAccess from '../../components/team/MemberAccess';
import TeamMemberRow from '../../components/team/TeamMemberRow';
import { useCallContact } from '../../hooks/useCallContact';

const TeamMemberScreen = ({ route }) => {
  const callContact = useCallContact();
  return (
    <RecordLoader
      collectionName="users"
      id={route.params.userId}
      title="Team member"
    >
      {user => (
        <StackScreen title="Team member">
          <ListGroup>
            <TeamMemberRow user={user} />
            {user.phone && (
              <ListRow
                icon="phone-outline"
                title={`Call ${formatPhone(user.phone)}`}
                onPress={() => callContact(user)}
              />
            )}
          </ListGroup>
          <MemberAccess user={user} />
        </StackScreen>
      )}
    </RecordLoader>
  );
};

export default TeamMemberScreen;
