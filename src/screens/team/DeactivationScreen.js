// Deactivates a person, and asks who takes their open work.
import { useState } from 'react';
import { isOwner } from '../../../domain/access';
import { getFirstName } from '../../../domain/names';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import Select from '../../components/forms/Select';
import RecordLoader from '../../components/layout/RecordLoader';
import StackScreen from '../../components/layout/StackScreen';
import OpenWorkList from '../../components/team/OpenWorkList';
import { useAction } from '../../hooks/useAction';
import { useActiveUsers } from '../../hooks/useRecords';
import { useOnlineCall } from '../../hooks/useWrites';
import { showToast } from '../../services/feedback';
import { deactivateUser } from '../../services/teamService';

const DeactivationScreen = ({ navigation, route }) => {
  const { userId } = route.params;
  const callOnline = useOnlineCall();
  const colleagues = useActiveUsers().filter(user => user.id !== userId);
  const [chosenId, setChosenId] = useState(null);
  const successorId = chosenId ?? colleagues.find(isOwner)?.id;

  const [submitDeactivation, isSubmitting] = useAction(async () => {
    const user = await callOnline(deactivateUser, userId, successorId);
    showToast(`${user.name} is deactivated`);
    navigation.popTo('Team');
  });

  return (
    <RecordLoader collectionName="users" id={userId} title="Deactivate">
      {user => (
        <StackScreen
          title="Deactivate"
          subtitle={user.name}
          footer={
            <Button
              label={`Deactivate ${getFirstName(user.name)}`}
              variant="danger"
              isBusy={isSubmitting}
              onPress={submitDeactivation}
            />
          }
        >
          <Notice
            tone="amber"
            message="They are signed out at once and the company’s data is erased from their phone, with anything it hasn’t sent. You can reactivate them later."
          />
          <Card title="Open work">
            <OpenWorkList userId={userId} />
            <Select
              label="Who takes their work"
              value={successorId}
              options={colleagues.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              onChange={setChosenId}
            />
          </Card>
        </StackScreen>
      )}
    </RecordLoader>
  );
};

export default DeactivationScreen;
