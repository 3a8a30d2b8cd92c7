// Renders every signed-in screen with React Native's own components, once as iOS and once as
// Android, from the responses that support/recordResponses.mjs recorded.
import './device/nativeModules';
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import DateTimeInput from '../../src/device/DateTimeInput';
import PinMap from '../../src/device/PinMap';
import { signedInScreens } from '../../src/navigation/screens';
import { tabs } from '../../src/navigation/tabs';
import { launchSignedIn } from './support/launchApp';
import { createTestDevice } from './support/testDevice';

const { session, linkParams, responsesByPath } = JSON.parse(
  readFileSync('build/recordedResponses.json', 'utf8'),
);

const createReplayAdapter = unrecordedPaths => async config => {
  // The recording cannot show the result of a write, such as a read receipt, so it stays pending.
  if (config.method !== 'get') {
    return new Promise(() => {});
  }
  const data = responsesByPath[config.url];
  if (!data) {
    unrecordedPaths.push(config.url);
  }
  return { status: 200, headers: {}, config, data };
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
});

test.each([...tabs, ...signedInScreens])(
  '$name renders its content',
  async ({ path }) => {
    const unrecordedPaths = [];
    const device = createTestDevice({
      httpAdapter: createReplayAdapter(unrecordedPaths),
      remoteImages: { findSource: async url => ({ uri: url }) },
      DateTimeInput,
      PinMap,
    });

    await launchSignedIn(
      device,
      session,
      path.replace(/:(\w+)/g, (match, name) => linkParams[name]),
    );

    expect(unrecordedPaths).toEqual([]);
    expect(screen.queryAllByText(/^(Not available|Try again)$/)).toHaveLength(
      0,
    );
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    expect(console.error).not.toHaveBeenCalled();
  },
);
