// What a deletion request does at once, and what it erases later.
import { PURGE_DELAY_DAYS } from '../../../domain/accounts';
import { FORMER_MEMBER_NAME } from '../../../domain/team';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

const EFFECTS_BY_SCOPE = {
  company: {
    immediate:
      'Everyone is signed out for good. Your website form, customer links, calendar feeds and invites stop working.',
    delayed:
      'Every account, lead, quote, job, invoice, message and photo is erased.',
  },
  account: {
    immediate:
      'You are signed out for good, and your open work goes to an owner.',
    delayed: `Your name, e-mail and phone are erased. The company keeps its records, under “${FORMER_MEMBER_NAME}”.`,
  },
};

const DeletionEffectsCard = ({ scope }) => (
  <ListGroup>
    <ListRow
      icon="logout"
      title="Right away"
      detail={EFFECTS_BY_SCOPE[scope].immediate}
    />
    <ListRow
      icon="trash-can-outline"
      title={`After ${PURGE_DELAY_DAYS} days`}
      detail={EFFECTS_BY_SCOPE[scope].delayed}
    />
  </ListGroup>
);

export default DeletionEffectsCard;
