/* eslint-env jest */
// Renders the root component that the entry points register, on the phone's device services and a scripted feed.
import './nativeModules';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { AppRegistry, AppState, Linking } from 'react-native';
import { phoneServices } from '../../../src/device';
import { registerApp } from '../../../src/device/registerApp';
import { createFakeSocket } from '../../support/fakeSocket';
import { createRecordingPushGateway } from '../recordingPushGateway';

export const USER = {
  id: '0b0e3c52-6f0c-4c57-8f0a-1d1c1a9d0001',
  name: 'Dana Reyes',
  email: 'dana@example.com',
  role: 'owner',
  active: true,
  pushEnabled: true,
  notifyLeadMinutes: 60,
};
const COMPANY = {
  id: '0b0e3c52-6f0c-4c57-8f0a-1d1c1a9d0002',
  name: 'Reyes Roofing',
  timeZone: 'America/Chicago',
};

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((eventName, listener) => {
  const subscription = {
    listener,
    remove: () => appStateListeners.delete(subscription),
  };
  appStateListeners.add(subscription);
  return subscription;
});

/** Runs `action`, and then everything that it leads to without a timer. */
export const runAndFlush = action =>
  act(async () => {
    action();
    await new Promise(setImmediate);
  });

export const setAppState = appState =>
  runAndFlush(() => {
    AppState.currentState = appState;
    [...appStateListeners].forEach(({ listener }) => listener(appState));
  });

export const pressControl = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
};

export const signIn = async () => {
  const emailInput = await screen.findByLabelText('E-mail');
  await runAndFlush(() => fireEvent.changeText(emailInput, USER.email));
  await runAndFlush(() =>
    fireEvent.changeText(
      screen.getByLabelText('Password'),
      'ridge-cap-flashing-42',
    ),
  );
  await pressControl('Sign in');
};

/** Resolves to a freshly installed app. `launch(initialUrl)` starts it, after ending any earlier run. */
export const installApp = async () => {
  await phoneServices.storage.clear();
  const socket = createFakeSocket();
  const pushGateway = createRecordingPushGateway();
  const requests = [];
  const feedResponses = [];

  const answerRequest = ({ url, body }) => {
    if (url === '/notifications/seen') {
      feedResponses.push({ removed: { notifications: body.ids } });
    }
    if (url === '/changes') {
      return {
        changed: {},
        removed: {},
        cursor: String(requests.length),
        ...feedResponses.shift(),
      };
    }
    return url === '/auth/sign-in'
      ? { token: 'secret', user: USER, company: COMPANY }
      : { items: [], nextCursor: null };
  };
  const httpAdapter = async config => {
    requests.push({ url: config.url, body: JSON.parse(config.data ?? '{}') });
    return {
      status: 200,
      headers: {},
      config,
      data: answerRequest(requests.at(-1)),
    };
  };

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerApp({
    serverUrl: 'https://eavesline.test',
    httpAdapter,
    openSocket: () => socket,
    pushGateway,
  });
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();

  return {
    pushGateway,
    feedResponses,
    listRequestBodies: url =>
      requests
        .filter(request => request.url === url)
        .map(request => request.body),
    sendChanges: feedResponse =>
      runAndFlush(() => {
        feedResponses.push(feedResponse);
        socket.emit('changes');
      }),
    launch: async (initialUrl = null) => {
      Linking.getInitialURL.mockResolvedValue(initialUrl);
      await cleanupAsync();
      AppState.currentState = 'active';
      render(<Root hasMapsKey={false} />);
      await runAndFlush(() => {});
    },
  };
};
