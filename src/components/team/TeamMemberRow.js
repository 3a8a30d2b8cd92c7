// A person with their e-mail and role.
import { isOwner } from '../../../domain/access';
import { ROLE_LABELS } from '../../../domain/team';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';

const TeamMemberRow = ({ user, onPress }) => (
  <ListRow
    leading={<Avatar name={user.name} />}
    title={user.name}
    detail={user.email}
    onPress={onPress}
    detailLineCount={onPress && 1}
    badge={
      user.active &&
      isOwner(user) && <Badge label={ROLE_LABELS.owner} tone="purple" />
    }
  />
);

export default TeamMemberRow;
