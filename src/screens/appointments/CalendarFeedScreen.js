// Turns the user's private calendar address on or off. The address is shown only when it is made.
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { formatInstant } from '../../../domain/time';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import Notice from '../../components/common/Notice';
import Text from '../../components/common/Text';
import StackScreen from '../../components/layout/StackScreen';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useServerQuery } from '../../hooks/useServerQuery';
import {
  createCalendarFeed,
  fetchCalendarFeedStatus,
  revokeCalendarFeed,
} from '../../services/appointmentService';
import { confirmAction, showToast } from '../../services/feedback';

const confirmRevocation = (title, confirmLabel) =>
  confirmAction({
    title,
    confirmLabel,
    message: 'Calendars that use your current link will stop updating.',
    isDestructive: true,
  });

const CalendarLinkCard = ({ url }) => {
  const { clipboard } = useDevice();
  const [copyLink] = useAction(async () => {
    await clipboard.copyText(url);
    showToast('Link copied');
  });
  const [openCalendarApp] = useAction(() =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')),
  );
  return (
    <Card title="Your private link">
      <Text selectable variant="label">
        {url}
      </Text>
      <Notice
        tone="amber"
        message="It’s shown only now. Anyone who has it can read your appointments."
      />
      {/* Android has no handler for webcal links. */}
      {Platform.OS !== 'android' && (
        <Button label="Add to my calendar" onPress={openCalendarApp} />
      )}
      <Button variant="secondary" label="Copy link" onPress={copyLink} />
      <Text variant="secondary">
        For Google Calendar, open it on a computer and paste the link under
        Other calendars, From URL.
      </Text>
    </Card>
  );
};

const CalendarFeedScreen = () => {
  const { api } = useAccount();
  const { timeZone } = useCompany();
  const [url, setUrl] = useState(null);
  const { data, error, refetch } = useServerQuery({
    queryKey: ['calendarFeed'],
    fetchData: fetchCalendarFeedStatus,
  });
  const isOn = Boolean(data?.createdAt);

  const [createLink] = useAction(async () => {
    if (
      !isOn ||
      (await confirmRevocation('Make a new link?', 'Replace link'))
    ) {
      setUrl((await createCalendarFeed(api)).url);
      await refetch();
    }
  });
  const [revokeLink] = useAction(async () => {
    if (await confirmRevocation('Turn off your link?', 'Turn it off')) {
      await revokeCalendarFeed(api);
      setUrl(null);
      await refetch();
    }
  });

  return (
    <StackScreen title="Calendar feed">
      {url ? <CalendarLinkCard url={url} /> : null}
      {!data &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        ))}
      {data && !isOn && !url && (
        <EmptyState
          icon="calendar-sync-outline"
          title="See your visits in your own calendar"
          message="A private link puts your appointments, with alarms, in Apple, Google or Outlook calendar."
          actionLabel="Make my link"
          onAction={createLink}
        />
      )}
      {isOn && (
        <Card
          title={`On since ${formatInstant(data.createdAt, timeZone, 'MMM D, YYYY')}`}
        >
          <Text variant="secondary">
            A calendar app can take hours to show a change. Eavesline always has
            the latest.
          </Text>
          <Button variant="secondary" label="New link" onPress={createLink} />
          <Button variant="dangerText" label="Turn off" onPress={revokeLink} />
        </Card>
      )}
    </StackScreen>
  );
};

export default CalendarFeedScreen;
