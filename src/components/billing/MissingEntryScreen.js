// Shown when a link names an invoice or a payment that its job does not have.
import EmptyState from '../common/EmptyState';
import StackScreen from '../layout/StackScreen';

const MissingEntryScreen = ({ title }) => (
  <StackScreen title={title}>
    <EmptyState
      icon="file-search-outline"
      title="Not available"
      message="We couldn’t find that on this job."
    />
  </StackScreen>
);

export default MissingEntryScreen;
