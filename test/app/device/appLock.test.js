import { createNativeError, nativeModules } from './nativeModules';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../../domain/time';
import { confirmAction } from '../../../src/services/feedback';
import { trackSystemScreen } from '../../../src/services/systemScreens';
import {
  installApp,
  pressControl,
  runAndFlush,
  setAppState,
  signIn,
} from './phoneApp';

const { isSensorAvailable, simplePrompt } = nativeModules.ReactNativeBiometrics;

let app;

const isLocked = () => screen.queryByText('Eavesline is locked') !== null;

const leaveAndReturn = async (awayMs = 0) => {
  await setAppState('background');
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() + awayMs);
  await setAppState('active');
  clock.mockRestore();
};

beforeEach(async () => {
  app = await installApp();
  await app.launch('eavesline://settings');
  await signIn();
  simplePrompt.mockResolvedValue({ success: true });
  await pressControl('App lock', 'switch');
  simplePrompt
    .mockClear()
    .mockResolvedValue({ success: false, error: 'User cancellation' });
});

test('cancelling at start keeps the app locked and its screens hidden', async () => {
  await app.launch();
  expect(simplePrompt).toHaveBeenCalledTimes(1);
  expect(isLocked()).toBe(true);
  expect(screen.queryByText('No appointments today')).toBeNull();
});

test('returning prompts once, and Cancel does not prompt again', async () => {
  await leaveAndReturn();
  await setAppState('inactive');
  await setAppState('active');
  expect(isLocked()).toBe(true);
  expect(simplePrompt).toHaveBeenCalledTimes(1);
});

test('unlocking returns to the screen that was open', async () => {
  await leaveAndReturn();
  simplePrompt.mockResolvedValue({ success: true });
  await pressControl('Unlock');
  expect(screen.getByLabelText('App lock')).toBeChecked();
});

test('a prompt that opens behind the lock waits for the unlock', async () => {
  await leaveAndReturn();
  await runAndFlush(() =>
    confirmAction({ title: 'Text Theo Brandt?', confirmLabel: 'Text' }),
  );
  expect(
    screen.queryByText('Text Theo Brandt?', { includeHiddenElements: true }),
  ).toBeNull();
  simplePrompt.mockResolvedValue({ success: true });
  await pressControl('Unlock');
  expect(screen.getByText('Text Theo Brandt?')).toBeOnTheScreen();
  await pressControl('Cancel');
});

test('a minute in the background behind the camera locks the app on iOS only', async () => {
  await trackSystemScreen(() => leaveAndReturn(MINUTE_MS));
  expect(isLocked()).toBe(Platform.OS === 'ios');
});

test('six minutes in the camera lock the app', async () => {
  await trackSystemScreen(() => leaveAndReturn(6 * MINUTE_MS));
  expect(isLocked()).toBe(true);
});

test('the password opens the app when the sensor fails', async () => {
  simplePrompt.mockRejectedValue(createNativeError('biometric_error'));
  await leaveAndReturn();
  await pressControl('Sign in with password');
  await pressControl('Sign out');
  await signIn();
  expect(await screen.findByText('No appointments today')).toBeOnTheScreen();
});

test('the lock cannot be turned off without authenticating', async () => {
  await pressControl('App lock', 'switch');
  expect(screen.getByLabelText('App lock')).toBeChecked();
});

test('the lock can be turned off once the phone has no screen lock', async () => {
  isSensorAvailable.mockResolvedValueOnce({ available: false });
  await pressControl('App lock', 'switch');
  expect(screen.getByLabelText('App lock')).not.toBeChecked();
});
