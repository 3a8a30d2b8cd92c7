// Open follow-ups, the most overdue first.
import { useState } from 'react';
import { createDueClassifier } from '../../../domain/followUps';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import ListToolbar from '../../components/common/ListToolbar';
import RecordList from '../../components/common/RecordList';
import SegmentedControl from '../../components/common/SegmentedControl';
import FollowUpItem from '../../components/followUps/FollowUpItem';
import StackScreen from '../../components/layout/StackScreen';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useOpenFollowUps } from '../../hooks/useOpenFollowUps';

const FollowUpsScreen = ({ navigation }) => {
  const { userId } = useAccount();
  const [assigneeId, setAssigneeId] = useState(userId);
  const list = useOpenFollowUps('assigneeId', assigneeId);
  const classifyDue = createDueClassifier(useNow(), useCompany().timeZone);

  return (
    <StackScreen title="Follow-ups" isScrollable={false}>
      <ListToolbar
        search={
          <SegmentedControl
            label="Whose follow-ups"
            value={assigneeId}
            options={[
              { value: userId, label: 'Mine' },
              { value: null, label: 'Team' },
            ]}
            onChange={setAssigneeId}
          />
        }
      />
      <RecordList
        list={list}
        renderRecord={followUp => (
          <Card>
            <FollowUpItem
              showsContact
              followUp={followUp}
              dueState={classifyDue(followUp)}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="phone-check-outline"
            title="No follow-ups waiting"
            message="Set one on a lead, quote or job, and you’ll be reminded when it’s due."
            actionLabel="Go to leads"
            onAction={() => navigation.popTo('Tabs', { screen: 'Leads' })}
          />
        }
      />
    </StackScreen>
  );
};

export default FollowUpsScreen;
