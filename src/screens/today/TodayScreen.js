// The Today tab: what is waiting, where to be, and who to call.
import { StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/names';
import { DATE_FORMAT, toZonedMoment } from '../../../domain/time';
import TimeZoneNotice from '../../components/appointments/TimeZoneNotice';
import Columns from '../../components/common/Columns';
import BelowFold from '../../components/layout/BelowFold';
import ScrollBody from '../../components/layout/ScrollBody';
import TabScreen from '../../components/layout/TabScreen';
import NotificationBell from '../../components/notifications/NotificationBell';
import FirstRunChecklist from '../../components/onboarding/FirstRunChecklist';
import CallNextCard from '../../components/today/CallNextCard';
import CountCard from '../../components/today/CountCard';
import FollowUpCountsCard from '../../components/today/FollowUpCountsCard';
import TodayAppointmentsCard from '../../components/today/TodayAppointmentsCard';
import { spacing } from '../../constants/theme';
import { useCompany, useCurrentUser } from '../../hooks/useAccount';
import { useNewRequestCount } from '../../hooks/useNewRequestCount';
import { useNow } from '../../hooks/useNow';
import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount';

const HEADER_OVERLAP = 28;

const getGreeting = hour => {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
};

const TodayScreen = ({ navigation }) => {
  const user = useCurrentUser();
  const now = useNow();
  const localTime = toZonedMoment(now, useCompany().timeZone);
  const newRequestCount = useNewRequestCount();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <TabScreen
      title={`${getGreeting(localTime.hour())}, ${getFirstName(user.name)}`}
      subtitle={localTime.format('dddd, MMMM D')}
      actions={<NotificationBell />}
      headerContent={<View style={styles.headerSpacer} />}
    >
      <ScrollBody style={styles.body}>
        <View style={styles.counts}>
          <Columns>
            <CountCard
              label="New requests"
              count={newRequestCount}
              color="action"
              onPress={() => navigation.navigate('NewRequests')}
            />
            <CountCard
              label="Unread messages"
              count={unreadMessageCount}
              color="success"
              onPress={() => navigation.navigate('Inbox')}
            />
          </Columns>
        </View>
        <TimeZoneNotice />
        <Columns minColumnWidth={360}>
          <TodayAppointmentsCard today={localTime.format(DATE_FORMAT)} />
          <View style={styles.tasks}>
            <FollowUpCountsCard now={now} />
            <BelowFold>
              <CallNextCard now={now} />
              <FirstRunChecklist />
            </BelowFold>
          </View>
        </Columns>
      </ScrollBody>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  headerSpacer: { height: HEADER_OVERLAP },
  body: { marginTop: -HEADER_OVERLAP },
  // Cancels the body's top padding.
  counts: { marginTop: -spacing.lg },
  tasks: { gap: spacing.md },
});

export default TodayScreen;
