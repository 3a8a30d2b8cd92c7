// Covers the app while it is locked. The screens stay mounted, so unsaved input survives.
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppLockContext } from '../../hooks/useAppLock';
import { useAppState } from '../../hooks/useAppState';
import { useDevice } from '../../hooks/useDevice';
import { useSession } from '../../hooks/useSession';
import { createAppLock } from '../../services/appLock';
import LaunchScreen from '../layout/LaunchScreen';
import UnlockPanel from './UnlockPanel';
import WindowCover from './WindowCover';

const AppLockGate = ({ children }) => {
  const device = useDevice();
  const session = useSession();
  const [appLock] = useState(() => createAppLock(device, session));
  const { isEnabled, isLocked, isLoading } = useStore(appLock.store);
  // iOS shows an inactive app in the app switcher.
  const isInAppSwitcher = useAppState() === 'inactive';
  const isHidden = isLocked || isLoading;

  useEffect(
    () => (device.biometrics ? appLock.start() : undefined),
    [device, appLock],
  );
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <AppLockContext value={appLock}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.app, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {(isLocked || (isEnabled && isInAppSwitcher)) && (
        <WindowCover>
          <LaunchScreen>{isLocked && <UnlockPanel />}</LaunchScreen>
        </WindowCover>
      )}
    </AppLockContext>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default AppLockGate;
