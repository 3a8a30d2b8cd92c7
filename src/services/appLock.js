// The optional biometric lock. It engages when a stored session is restored and when the user leaves the app.
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../domain/time';
import { isSystemScreenOpen } from './systemScreens';

const SETTING_NAME = 'isAppLockEnabled';
const SYSTEM_SCREEN_TIMEOUT_MS = 5 * MINUTE_MS;
const INITIAL_STATE = {
  isLoading: false,
  isEnabled: false,
  isLocked: false,
  error: null,
};

// An unreadable setting counts as enabled.
const readSetting = account =>
  account.storage.readValues(SETTING_NAME).then(
    values => values[SETTING_NAME] ?? false,
    () => true,
  );

/** Resolves to whether the setting may change. A phone that can no longer authenticate may only disable it. */
const authorizeSetting = async (biometrics, isEnabled) => {
  if (await biometrics.isAvailable()) {
    return biometrics.authenticate(
      `Turn ${isEnabled ? 'on' : 'off'} the app lock`,
    );
  }
  if (isEnabled) {
    throw new Error(
      'Set up a fingerprint, face unlock or passcode in your phone’s settings first.',
    );
  }
  return true;
};

export const createAppLock = ({ biometrics }, session) => {
  const store = createStore(() => INITIAL_STATE);
  let isAuthenticating = false;
  let shouldPromptOnReturn = false;
  let systemScreenOpenedAtMs = null;

  const unlock = async () => {
    if (isAuthenticating) {
      return;
    }
    isAuthenticating = true;
    shouldPromptOnReturn = false;
    try {
      if (await biometrics.authenticate('Unlock Eavesline')) {
        store.setState({ isLocked: false, error: null });
      }
    } catch (error) {
      store.setState({ error });
    } finally {
      isAuthenticating = false;
    }
  };

  const lock = () => {
    store.setState({ isLocked: true, error: null });
    shouldPromptOnReturn = true;
  };

  const handleLeave = () => {
    // iOS shows system screens inside the app, so there the background always means leaving.
    if (Platform.OS === 'android' && isSystemScreenOpen()) {
      systemScreenOpenedAtMs = Date.now();
    } else {
      lock();
    }
  };

  const handleReturn = () => {
    const awayMs = Date.now() - (systemScreenOpenedAtMs ?? Date.now());
    systemScreenOpenedAtMs = null;
    if (Math.abs(awayMs) > SYSTEM_SCREEN_TIMEOUT_MS) {
      lock();
    }
    // One prompt per lock: closing a cancelled prompt also makes the app active.
    if (shouldPromptOnReturn) {
      unlock();
    }
  };

  const handleAppState = appState => {
    if (!store.getState().isEnabled) {
      return;
    }
    if (appState === 'background') {
      handleLeave();
    } else if (appState === 'active') {
      handleReturn();
    }
  };

  const handleSession = async ({ account }, previousState) => {
    if (account === previousState.account) {
      return;
    }
    shouldPromptOnReturn = false;
    // Signing in with the password needs no second proof.
    const isRestored = Boolean(account) && previousState.status !== 'signedOut';
    store.setState({ ...INITIAL_STATE, isLoading: isRestored });
    if (!account) {
      return;
    }
    const isEnabled = await readSetting(account);
    if (session.store.getState().account !== account) {
      return;
    }
    if (isEnabled && isRestored) {
      lock();
    }
    store.setState({ isEnabled, isLoading: false });
    if (AppState.currentState === 'active') {
      handleAppState('active');
    }
  };

  return {
    store,
    unlock,
    setEnabled: async isEnabled => {
      const { account } = session.store.getState();
      if (await authorizeSetting(biometrics, isEnabled)) {
        await account.storage.writeValues({ [SETTING_NAME]: isEnabled });
        store.setState({ isEnabled });
      }
    },
    /** Returns a stop function. */
    start: () => {
      const unsubscribe = session.store.subscribe(handleSession);
      const subscription = AppState.addEventListener('change', handleAppState);
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
};
