// Settings: the way to each personal setting and, for owners, to the company's.
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import StackScreen from '../../components/layout/StackScreen';
import SettingsLinkRow from '../../components/settings/SettingsLinkRow';
import { useCompany, useIsOwner } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';

const SettingsScreen = () => {
  const company = useCompany();
  const isOwner = useIsOwner();
  const { signOut } = useSession();
  return (
    <StackScreen title="Settings" subtitle={company.name}>
      <ListGroup caption="Alerts">
        <SettingsLinkRow
          screenName="NotificationSettings"
          title="Notifications"
          icon="bell-outline"
        />
        <SettingsLinkRow
          screenName="CalendarFeed"
          title="Calendar feed"
          icon="calendar-sync-outline"
        />
      </ListGroup>
      {isOwner && (
        <ListGroup caption="Company">
          <SettingsLinkRow
            screenName="PricingSettings"
            title="Pricing"
            icon="tag-outline"
          />
          <SettingsLinkRow
            screenName="WebsiteSettings"
            title="Website requests"
            icon="web"
          />
          <SettingsLinkRow
            screenName="QuickReplies"
            title="Quick replies"
            icon="message-flash-outline"
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          title="Sign out"
          icon="logout"
          isDestructive
          onPress={signOut}
        />
      </ListGroup>
    </StackScreen>
  );
};

export default SettingsScreen;
