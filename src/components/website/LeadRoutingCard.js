// Who gets new website leads: a default assignee, or a round-robin. Each change saves at once.
import xor from 'lodash-es/xor.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useActiveUsers } from '../../hooks/useRecords';
import { useOnlineCall } from '../../hooks/useWrites';
import { updateLeadRouting } from '../../services/websiteService';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';
import Select from '../forms/Select';

const LeadRoutingCard = ({ settings }) => {
  const callOnline = useOnlineCall();
  const users = useActiveUsers();
  const assigneeOptions = useAssigneeOptions();
  const [pendingChanges, setPendingChanges] = useState(null);
  const [saveRouting, isSaving] = useAction(changes => {
    setPendingChanges(changes);
    return callOnline(updateLeadRouting, changes);
  });

  const routing = { ...settings, ...(isSaving && pendingChanges) };
  const activeUserIds = users.map(user => user.id);
  const roundRobinUserIds = activeUserIds.filter(id =>
    routing.roundRobinUserIds.includes(id),
  );
  const isRoundRobin = roundRobinUserIds.length > 0;

  return (
    <Card title="Who gets website leads">
      {!isRoundRobin && (
        <Select
          label="Default assignee"
          value={
            activeUserIds.find(id => id === routing.defaultAssigneeId) ?? null
          }
          options={assigneeOptions}
          hint="The whole team sees unassigned leads. Owners hear about every request."
          disabled={isSaving}
          onChange={defaultAssigneeId => saveRouting({ defaultAssigneeId })}
        />
      )}
      <View>
        <SwitchRow
          label="Take turns"
          detail="Round-robin: each new lead goes to the next person."
          value={isRoundRobin}
          disabled={isSaving}
          onChange={isOn =>
            saveRouting({ roundRobinUserIds: isOn ? activeUserIds : [] })
          }
        />
        {isRoundRobin &&
          users.map(user => (
            <SwitchRow
              key={user.id}
              leading={<Avatar name={user.name} size={32} />}
              label={user.name}
              value={roundRobinUserIds.includes(user.id)}
              disabled={isSaving}
              onChange={() =>
                saveRouting({
                  roundRobinUserIds: xor(roundRobinUserIds, [user.id]),
                })
              }
            />
          ))}
      </View>
    </Card>
  );
};

export default LeadRoutingCard;
