// Chooses between the signed-out and signed-in screens.
import { useStore } from 'zustand';
import AppFailureScreen from '../components/layout/AppFailureScreen';
import LaunchScreen from '../components/layout/LaunchScreen';
import NotificationHost from '../components/notifications/NotificationHost';
import { AccountContext } from '../hooks/useAccount';
import { useSession } from '../hooks/useSession';
import AppNavigator from './AppNavigator';

const RootNavigator = () => {
  const session = useSession();
  const { status, account, hasSignedOut } = useStore(session.store);

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'failed') {
    return <AppFailureScreen onRetry={session.restore} />;
  }
  return (
    <AccountContext value={account}>
      <AppNavigator account={account} shouldResumeLink={!hasSignedOut}>
        {account && <NotificationHost />}
      </AppNavigator>
    </AccountContext>
  );
};

export default RootNavigator;
