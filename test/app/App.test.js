// Renders the whole app with React Native's own components, once as iOS and once as Android.
import './device/nativeModules';
import { fireEvent, screen } from '@testing-library/react-native';
import DateTimeInput from '../../src/device/DateTimeInput';
import { dismissToast } from '../../src/services/feedback';
import { createLead } from '../support/leads';
import { createQuote } from '../support/quotes';
import { TEST_PASSWORD } from '../support/registration';
import { advanceTime, launchApp, launchSignedIn } from './support/launchApp';
import { createTestEnvironment } from './support/testDevice';

let environment;

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
};

const fillField = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
};

const launchAsOwner = path =>
  launchSignedIn(environment.device, environment.owner, path);

beforeEach(async () => {
  jest.useFakeTimers();
  dismissToast();
  environment = await createTestEnvironment({ DateTimeInput });
});

test('signing up leads to an empty Today', async () => {
  await launchApp(environment.device);
  fireEvent.press(screen.getByRole('radio', { name: 'Sign up' }));
  await fillField('Company name', 'Reyes Roofing');
  await fillField('Your name', 'Dana Reyes');
  await fillField('E-mail', 'dana@example.com');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');
  expect(await screen.findByText('No appointments today')).toBeOnTheScreen();
});

test('a socket event brings a new lead into the list', async () => {
  await launchAsOwner('leads');
  await createLead(environment.owner);
  environment.socket.emit('changes');
  await advanceTime();
  expect(screen.getByText('Theo Brandt')).toBeOnTheScreen();
});

test('the quote total follows typing', async () => {
  await launchAsOwner(`quotes/${(await createQuote(environment.owner)).id}`);
  await fillField('Price per square', '500');
  expect(screen.getAllByText('$12,300.00')).not.toHaveLength(0);
});

test('a message typed offline is pending, and is sent on reconnect', async () => {
  const { owner, server, socket } = environment;
  const lead = await createLead(owner);
  await launchAsOwner(`threads/${lead.id}`);
  server.faults.isUnreachable = true;
  await fillField('Message', 'On my way');
  await pressButton(/^Send/);
  expect(screen.getByText(/Pending/)).toBeOnTheScreen();

  server.faults.isUnreachable = false;
  socket.emit('connect');
  await advanceTime();
  const { items } = await owner.api.get(`/threads/${lead.id}/messages`);
  expect(items).toMatchObject([{ body: 'On my way' }]);
});
