// Renders the whole app under fake timers.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App';
import { createSession } from '../../../src/services/session';

export const advanceTime = (durationMs = 300) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const launchApp = async (device, path = '') => {
  Linking.getInitialURL.mockResolvedValue(`eavesline://${path}`);
  render(<App device={device} />);
  await advanceTime();
  await waitFor(() => screen.getAllByRole('heading'));
  await advanceTime();
};

export const launchSignedIn = async (device, account, path) => {
  const session = createSession(device);
  await session.begin(account);
  await session.store.getState().account.stop();
  await launchApp(device, path);
};
