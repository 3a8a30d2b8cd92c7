// A person with their e-mail and role.
import { isOwner } from '../../../domain/access';
import { ROLE_LABELS } from '../../../domain/team';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Row from '../common/Row';

const TeamMemberRow = ({ user, onPress }) => (
  <ListRow
    leading={<Avatar name={user.name} />}
    title={user.name}
    detail={user.email}
    onPress={onPress}
    trailing={
      <Row gap="xs">
        {user.active && isOwner(user) && (
          <Badge label={ROLE_LABELS.owner} tone="purple" />
        )}
        {onPress && <Icon name="chevron-right" />}
      </Row>
    }
  />
);

export default TeamMemberRow;
