// The open follow-ups of a lead, a quote or a job.
import findKey from 'lodash-es/findKey.js';
import { createDueClassifier } from '../../../domain/followUps';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFollowUpActions } from '../../hooks/useFollowUpActions';
import { useFollowUpParent } from '../../hooks/useFollowUpParent';
import { useNow } from '../../hooks/useNow';
import { useOpenFollowUps } from '../../hooks/useOpenFollowUps';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import FollowUpItem from './FollowUpItem';

const FollowUpCard = ({ leadId, quoteId, jobId }) => {
  const parentIds = { jobId, quoteId, leadId };
  const parentKey = findKey(parentIds);
  const { items } = useOpenFollowUps(parentKey, parentIds[parentKey]);
  const parent = useFollowUpParent(parentIds);
  const classifyDue = createDueClassifier(useNow(), useCompany().timeZone);
  const { askForNewFollowUp } = useFollowUpActions();
  const [addFollowUp] = useAction(() =>
    askForNewFollowUp(parent, { title: 'Follow up when?' }),
  );

  return (
    <Card
      title="Follow-ups"
      action={
        parent && (
          <Button
            variant="text"
            icon="plus"
            label="Add"
            aria-label="Add follow-up"
            onPress={addFollowUp}
          />
        )
      }
    >
      {items.map(followUp => (
        <FollowUpItem
          key={followUp.id}
          followUp={followUp}
          dueState={classifyDue(followUp)}
        />
      ))}
      {items.length === 0 && <Text variant="secondary">No reminder set.</Text>}
    </Card>
  );
};

export default FollowUpCard;
