// A person's role, with a switch to change it.
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../../domain/team';
import { useAction } from '../../hooks/useAction';
import { useOnlineCall } from '../../hooks/useWrites';
import { confirmAction } from '../../services/feedback';
import { changeRole } from '../../services/teamService';
import { toOptions } from '../../utils/toOptions';
import Card from '../common/Card';
import SegmentedControl from '../common/SegmentedControl';
import Text from '../common/Text';

const ROLE_OPTIONS = toOptions(ROLE_LABELS);
const ROLE_PHRASES = { owner: 'an owner', member: 'a member' };

const RoleCard = ({ user }) => {
  const callOnline = useOnlineCall();
  const [chooseRole] = useAction(async role => {
    const isConfirmed =
      role !== user.role &&
      (await confirmAction({
        title: `Make ${user.name} ${ROLE_PHRASES[role]}?`,
        message: ROLE_DESCRIPTIONS[role],
        confirmLabel: 'Change role',
      }));
    if (isConfirmed) {
      await callOnline(changeRole, user.id, role);
    }
  });
  return (
    <Card title="Role">
      <SegmentedControl
        label="Role"
        value={user.role}
        options={ROLE_OPTIONS}
        onChange={chooseRole}
      />
      <Text variant="secondary">{ROLE_DESCRIPTIONS[user.role]}</Text>
    </Card>
  );
};

export default RoleCard;
