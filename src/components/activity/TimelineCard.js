// A record's activity, newest first, from GET /<collection>/:id/activity.
import { useTimeline } from '../../hooks/useTimeline';
import Button from '../common/Button';
import Card from '../common/Card';
import LoadingState from '../common/LoadingState';
import Text from '../common/Text';
import TimelineEntry from './TimelineEntry';

const MESSAGES_BY_ERROR_CODE = {
  unreachable: 'The latest activity loads when you have signal.',
  not_found: 'Activity starts once this has been sent.',
};

/** `dependsOn` names other collections whose changes add entries to this timeline. */
const TimelineCard = ({ collectionName, id, dependsOn = [] }) => {
  const { query, items } = useTimeline(collectionName, id, dependsOn);
  const { error } = query;
  return (
    <Card title="Timeline">
      {items.map(activity => (
        <TimelineEntry key={activity.id} activity={activity} />
      ))}
      {query.isPending && items.length === 0 && <LoadingState size="small" />}
      {query.isSuccess && items.length === 0 && (
        <Text variant="secondary">Nothing has happened yet.</Text>
      )}
      {error && (
        <Text variant="secondary">
          {MESSAGES_BY_ERROR_CODE[error.code] ?? error.message}
        </Text>
      )}
      {error && !MESSAGES_BY_ERROR_CODE[error.code] && (
        <Button variant="text" label="Try again" onPress={query.refetch} />
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label="Show earlier"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Card>
  );
};

export default TimelineCard;
