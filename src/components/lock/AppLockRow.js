// The Settings switch for the app lock. Mount it only where the device has `biometrics`.
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useAppLock } from '../../hooks/useAppLock';
import SwitchRow from '../common/SwitchRow';

const AppLockRow = () => {
  const appLock = useAppLock();
  const { isEnabled } = useStore(appLock.store);
  const [setEnabled] = useAction(appLock.setEnabled);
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
