// The app's providers and navigator. `device` holds the services that differ by device.
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import FeedbackHost from './src/components/feedback/FeedbackHost';
import ErrorBoundary from './src/components/layout/ErrorBoundary';
import AppLockGate from './src/components/lock/AppLockGate';
import { DeviceContext } from './src/hooks/useDevice';
import { SessionContext } from './src/hooks/useSession';
import RootNavigator from './src/navigation/RootNavigator';
import { unregisterWhenSignedOut } from './src/services/notifications/pushGateway';
import { createSession } from './src/services/session';

const App = ({ device }) => {
  const [session] = useState(() => createSession(device));
  useEffect(() => unregisterWhenSignedOut(device, session), [device, session]);
  useEffect(() => {
    session.restore();
    return () => {
      session.store.getState().account?.stop();
    };
  }, [session]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <SessionContext value={session}>
            <AppLockGate>
              <ErrorBoundary>
                <RootNavigator />
                <FeedbackHost />
              </ErrorBoundary>
            </AppLockGate>
          </SessionContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
