// The devices that are signed in to this account, with a way to sign each one out.
import { formatInstant } from '../../../domain/time';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import QueryLoader from '../../components/common/QueryLoader';
import Text from '../../components/common/Text';
import StackScreen from '../../components/layout/StackScreen';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useOnlineCall } from '../../hooks/useWrites';
import {
  endOtherSessions,
  endSession,
  fetchSessions,
} from '../../services/accountService';

const DevicesScreen = () => {
  const { timeZone } = useCompany();
  const callOnline = useOnlineCall();
  const query = useServerQuery({
    queryKey: ['sessions'],
    fetchData: fetchSessions,
  });
  const [signOutDevices, isSigningOut] = useAction(async (...call) => {
    await callOnline(...call).finally(() => query.refetch());
  });

  const renderSession = ({ id, deviceName, lastUsedAt, isCurrent }) => (
    <ListRow
      key={id}
      icon="cellphone-link"
      title={deviceName}
      detail={`Last used ${formatInstant(lastUsedAt, timeZone, 'MMM D')}`}
      trailing={
        isCurrent ? (
          <Badge label="This device" tone="green" />
        ) : (
          <Button
            variant="dangerText"
            label="Sign out"
            aria-label={`Sign out ${deviceName}`}
            disabled={isSigningOut}
            onPress={() => signOutDevices(endSession, id)}
          />
        )
      }
    />
  );

  return (
    <StackScreen
      title="Signed-in devices"
      footer={
        query.data?.items.length > 1 && (
          <Button
            variant="secondary"
            label="Sign out all other devices"
            isBusy={isSigningOut}
            onPress={() => signOutDevices(endOtherSessions)}
          />
        )
      }
    >
      <QueryLoader query={query}>
        {({ items }) => (
          <>
            <ListGroup>{items.map(renderSession)}</ListGroup>
            <Text variant="secondary">
              Lost a phone? Sign it out here. Its saved leads and messages are
              erased the next time it connects.
            </Text>
          </>
        )}
      </QueryLoader>
    </StackScreen>
  );
};

export default DevicesScreen;
