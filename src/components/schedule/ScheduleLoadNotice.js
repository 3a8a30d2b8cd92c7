// Says when the dates on screen are still loading, or could not be loaded.
import Button from '../common/Button';
import Notice from '../common/Notice';

const ScheduleLoadNotice = ({ result: { isLoading, error, retry } }) => {
  if (isLoading) {
    return <Notice icon="cloud-sync-outline" message="Loading these dates…" />;
  }
  if (error?.code === 'unreachable') {
    return (
      <Notice
        tone="amber"
        icon="cloud-off-outline"
        message="Offline: there may be more on these dates."
      />
    );
  }
  return (
    error && (
      <Notice tone="red" icon="alert-circle-outline" message={error.message}>
        <Button variant="secondary" label="Try again" onPress={retry} />
      </Notice>
    )
  );
};

export default ScheduleLoadNotice;
