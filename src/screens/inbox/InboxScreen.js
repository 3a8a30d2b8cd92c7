// The Inbox tab.
import TabScreen from '../../components/layout/TabScreen';

const InboxScreen = () => <TabScreen title="Inbox" />;

export default InboxScreen;
