// The Settings switch for the app lock. Mount it only where the device has `biometrics`.
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useAppLock } from '../../hooks/useAppLock';
import { useDevice } from '../../hooks/useDevice';
import SwitchRow from '../common/SwitchRow';

const AppLockRow = () => {
  const { biometrics } = useDevice();
  const appLock = useAppLock();
  const { isEnabled } = useStore(appLock.store);
  const [setEnabled] = useAction(async shouldEnable => {
    if (!(await biometrics.isAvailable())) {
      throw new Error(
        'Set up a fingerprint, face unlock or passcode in your phone’s settings first.',
      );
    }
    await appLock.setEnabled(shouldEnable);
  });
  return (
    <SwitchRow
      icon="fingerprint"
      label="App lock"
      detail="Ask for your face, fingerprint or passcode to open Eavesline."
      value={isEnabled}
      onChange={setEnabled}
    />
  );
};

export default AppLockRow;
