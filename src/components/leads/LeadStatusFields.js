// A lead's status and assignee dropdowns, which save at once.
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash-es/pick.js';
import { canSeeLead } from '../../../domain/access';
import { LEAD_STATUS_LABELS } from '../../../domain/leads';
import { useCurrentUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useConfirmHandOver } from '../../hooks/useConfirmHandOver';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSubmitWrite } from '../../hooks/useWrites';
import { toOptions } from '../../utils/toOptions';
import Columns from '../common/Columns';
import Select from '../forms/Select';

const STATUS_OPTIONS = toOptions(LEAD_STATUS_LABELS);
const WON_STATUS_OPTIONS = toOptions(pick(LEAD_STATUS_LABELS, ['won', 'lost']));

const LeadStatusFields = ({ lead, onChangeStatus }) => {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const assignee = useCachedRecord('users', lead.assigneeId);
  const assigneeOptions = useAssigneeOptions();
  const confirmHandOver = useConfirmHandOver();
  const submitWrite = useSubmitWrite();

  const [assignLead] = useAction(async assigneeId => {
    if (!(await confirmHandOver(lead.name, assigneeId))) {
      return;
    }
    await submitWrite('lead.update', { id: lead.id, changes: { assigneeId } });
    if (!canSeeLead(user, { assigneeId })) {
      navigation.goBack();
    }
  });

  return (
    <Columns>
      <Select
        label="Status"
        value={lead.status}
        options={lead.status === 'won' ? WON_STATUS_OPTIONS : STATUS_OPTIONS}
        onChange={onChangeStatus}
      />
      <Select
        label="Assignee"
        value={lead.assigneeId}
        valueLabel={assignee?.name ?? 'Unassigned'}
        options={assigneeOptions}
        onChange={assignLead}
      />
    </Columns>
  );
};

export default LeadStatusFields;
