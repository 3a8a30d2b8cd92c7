// The loading, offline, error or empty line under a card's appointments.
import Button from '../common/Button';
import LoadingState from '../common/LoadingState';
import Text from '../common/Text';

const AppointmentLoadStatus = ({
  result: { isLoading, error, retry },
  isEmpty,
  emptyMessage,
}) => {
  if (error && error.code !== 'unreachable') {
    return (
      <>
        <Text variant="secondary">{error.message}</Text>
        <Button variant="text" label="Try again" onPress={retry} />
      </>
    );
  }
  if (!isEmpty) {
    return null;
  }
  return isLoading ? (
    <LoadingState size="small" />
  ) : (
    <Text variant="secondary">
      {error ? 'Offline: none saved on this device.' : emptyMessage}
    </Text>
  );
};

export default AppointmentLoadStatus;
