// Turns the user's private calendar address on or off. The address is shown only when it is made.
import { useState } from 'react';
import { formatInstant } from '../../../domain/time';
import CalendarLinkCard from '../../components/appointments/CalendarLinkCard';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import Text from '../../components/common/Text';
import StackScreen from '../../components/layout/StackScreen';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServerQuery } from '../../hooks/useServerQuery';
import {
  createCalendarFeed,
  fetchCalendarFeedStatus,
  revokeCalendarFeed,
} from '../../services/appointmentService';
import { confirmAction } from '../../services/feedback';

const confirmRevocation = (title, confirmLabel) =>
  confirmAction({
    title,
    confirmLabel,
    message: 'Calendars that use your current link will stop updating.',
    isDestructive: true,
  });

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
