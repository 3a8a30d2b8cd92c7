// Settings: the way to each personal setting and, for owners, to the company's.
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import StackScreen from '../../components/layout/StackScreen';
import AppLockRow from '../../components/lock/AppLockRow';
import NotificationPermissionNotice from '../../components/notifications/NotificationPermissionNotice';
import TeamMemberRow from '../../components/team/TeamMemberRow';
import { useCompany, useCurrentUser, useIsOwner } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useDevice';
import { useOpenPrivacyPage } from '../../hooks/useOpenPrivacyPage';
import { useSignOut } from '../../hooks/useSignOut';

const COMPANY_LINKS = [
  { screenName: 'CompanyProfile', title: 'Company profile', icon: 'home-roof' },
  { screenName: 'PricingSettings', title: 'Pricing', icon: 'tag-outline' },
  {
    screenName: 'MaterialCoverage',
    title: 'Material coverage',
    icon: 'package-variant-closed',
  },
  { screenName: 'Team', title: 'Team', icon: 'account-group-outline' },
  {
    screenName: 'WebsiteSettings',
    title: 'Website and intake key',
    icon: 'web',
  },
  {
    screenName: 'QuickReplies',
    title: 'Quick replies',
    icon: 'message-flash-outline',
  },
  { screenName: 'Export', title: 'Export data', icon: 'download-outline' },
];
const ALERT_LINKS = [
  {
    screenName: 'NotificationSettings',
    title: 'Notifications',
    icon: 'bell-outline',
  },
  {
    screenName: 'CalendarFeed',
    title: 'Calendar feed',
    icon: 'calendar-sync-outline',
  },
];
const SECURITY_LINKS = [
  {
    screenName: 'PasswordChange',
    title: 'Change password',
    icon: 'lock-outline',
  },
  { screenName: 'EmailChange', title: 'Change e-mail', icon: 'email-outline' },
  {
    screenName: 'TwoStep',
    title: 'Two-step sign-in',
    icon: 'shield-key-outline',
  },
  { screenName: 'Devices', title: 'Signed-in devices', icon: 'devices' },
];

const SettingsScreen = ({ navigation }) => {
  const user = useCurrentUser();
  const company = useCompany();
  const isOwner = useIsOwner();
  const { biometrics } = useDevice();
  const openPrivacyPage = useOpenPrivacyPage();
  const signOut = useSignOut();

  const renderLink = ({ screenName, title, icon }) => (
    <ListRow
      key={screenName}
      title={title}
      icon={icon}
      onPress={() => navigation.navigate(screenName)}
    />
  );

  return (
    <StackScreen title="Settings" subtitle={company.name}>
      <NotificationPermissionNotice />
      <ListGroup caption="Profile">
        <TeamMemberRow
          user={user}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
      {isOwner && (
        <ListGroup caption="Company">{COMPANY_LINKS.map(renderLink)}</ListGroup>
      )}
      <ListGroup caption="Alerts">{ALERT_LINKS.map(renderLink)}</ListGroup>
      <ListGroup caption="Security and privacy">
        {SECURITY_LINKS.map(renderLink)}
        {biometrics && <AppLockRow />}
        <ListRow
          title="Privacy"
          icon="eye-off-outline"
          onPress={openPrivacyPage}
        />
      </ListGroup>
      <ListGroup caption="Account">
        <ListRow
          title="Sign out"
          icon="logout"
          isDestructive
          onPress={signOut}
        />
        <ListRow
          title="Request data deletion"
          icon="trash-can-outline"
          isDestructive
          onPress={() => navigation.navigate('Deletion')}
        />
      </ListGroup>
    </StackScreen>
  );
};

export default SettingsScreen;
