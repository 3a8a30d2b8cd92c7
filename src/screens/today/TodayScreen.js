// The Today tab.
import TabScreen from '../../components/layout/TabScreen';

const TodayScreen = () => <TabScreen title="Today" />;

export default TodayScreen;
