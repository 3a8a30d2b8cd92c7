import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform, View } from 'react-native';
import App from '../../App';
import { createSession } from '../../src/services/session';
import {
  buildTimeRange,
  createAppointment,
  getRelativeDate,
} from '../support/appointments';
import { createTestEnvironment } from './support/testDevice';

const PIN = { lat: 30.3, lng: -97.75 };
const MapStandIn = props => <View testID="map" {...props} />;

const pressButton = async name => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

/** Opens today's appointment, with the server out of reach from then on. */
const openAppointment = async deviceOverrides => {
  const { device, owner, server } =
    await createTestEnvironment(deviceOverrides);
  await createAppointment(
    owner,
    buildTimeRange('10:00', '11:00', getRelativeDate(0)),
  );
  const session = createSession(device);
  await session.begin(owner);
  await session.store.getState().account.stop();
  render(<App device={device} />);
  await pressButton(/Theo Brandt/);
  server.faults.isUnreachable = true;
};

const placePin = async () => {
  await pressButton('Place pin');
  fireEvent(await screen.findByTestId('map'), 'placePin', PIN);
  await pressButton('Save pin');
  await screen.findByRole('button', { name: 'Move pin' });
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
});

test('without a map, Navigate opens the maps app with the address', async () => {
  await openAppointment();
  await pressButton('Navigate');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=92%20Quarry%20Ridge%20Rd&dirflg=d',
      android: 'geo:0,0?q=92%20Quarry%20Ridge%20Rd',
    }),
  );
});

test('Navigate uses a pin that was placed offline', async () => {
  await openAppointment({ PinMap: MapStandIn });
  await placePin();
  await pressButton('Navigate');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining('=30.3,-97.75'),
  );
});

test('the distance to the pin is shown when location is allowed', async () => {
  const getCurrentPosition = async () => ({ lat: 30.2, lng: -97.75 });
  await openAppointment({
    PinMap: MapStandIn,
    location: { getCurrentPosition },
  });
  await placePin();
  expect(await screen.findByText(/^6\.9 mi from you/)).toBeOnTheScreen();
});

test('a refused location keeps the pin and hides the distance', async () => {
  await openAppointment({ PinMap: MapStandIn });
  await placePin();
  expect(screen.getByTestId('map')).toHaveProp('pin', PIN);
  expect(screen.queryByText(/from you/)).toBeNull();
});
