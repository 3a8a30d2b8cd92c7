// The Schedule tab.
import TabScreen from '../../components/layout/TabScreen';

const ScheduleScreen = () => <TabScreen title="Schedule" />;

export default ScheduleScreen;
