// Renders the whole app with React Native's own components, once as iOS and once as Android.
import './device/nativeModules';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import DateTimeInput from '../../src/device/DateTimeInput';
import { signedInScreens } from '../../src/navigation/screens';
import { tabs } from '../../src/navigation/tabs';
import { dismissToast } from '../../src/services/feedback';
import { createSession } from '../../src/services/session';
import { createAppointment } from '../support/appointments';
import { createLead } from '../support/leads';
import { createJob, createQuote } from '../support/quotes';
import { TEST_PASSWORD } from '../support/registration';
import { createTestEnvironment } from './support/testDevice';

let environment;

const advanceTime = (durationMs = 300) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
};

const fillField = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
};

const launchApp = async (path = '') => {
  Linking.getInitialURL.mockResolvedValue(`eavesline://${path}`);
  render(<App device={environment.device} />);
  await advanceTime();
  await waitFor(() => screen.getAllByRole('heading'));
  await advanceTime();
};

const launchSignedIn = async path => {
  const session = createSession(environment.device);
  await session.begin(environment.owner);
  await session.store.getState().account.stop();
  await launchApp(path);
};

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
  dismissToast();
  environment = await createTestEnvironment({ DateTimeInput });
});

test('signing up leads to an empty Today', async () => {
  await launchApp();
  fireEvent.press(screen.getByRole('radio', { name: 'Sign up' }));
  await fillField('Company name', 'Reyes Roofing');
  await fillField('Your name', 'Dana Reyes');
  await fillField('E-mail', 'dana@example.com');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');
  expect(await screen.findByText('No appointments today')).toBeOnTheScreen();
});

test('a socket event brings a new lead into the list', async () => {
  await launchSignedIn('leads');
  await createLead(environment.owner);
  environment.socket.emit('changes');
  await advanceTime();
  expect(screen.getByText('Theo Brandt')).toBeOnTheScreen();
});

test('the quote total follows typing', async () => {
  await launchSignedIn(`quotes/${(await createQuote(environment.owner)).id}`);
  await fillField('Price per square', '500');
  expect(screen.getAllByText('$12,300.00')).not.toHaveLength(0);
});

test('a message typed offline is pending, and is sent on reconnect', async () => {
  const { owner, server, socket } = environment;
  const lead = await createLead(owner);
  await launchSignedIn(`threads/${lead.id}`);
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

describe('every screen renders without a console error', () => {
  const createLinkParams = async ({ owner }) => {
    const job = await createJob(owner);
    const quote = await createQuote(owner);
    await owner.api.post(`/threads/${job.leadId}/messages`, { body: 'Hello' });
    return {
      leadId: job.leadId,
      threadId: job.leadId,
      customerId: job.customerId,
      jobId: job.id,
      quoteId: quote.id,
      userId: owner.user.id,
      appointmentId: (await createAppointment(owner)).id,
    };
  };

  test.each([...tabs, ...signedInScreens])('$name', async ({ path }) => {
    const params = await createLinkParams(environment);
    // A record that the in-memory server does not hold shows the screen's not-found state.
    await launchSignedIn(
      path.replace(/:(\w+)/g, (match, name) => params[name] ?? 'missing'),
    );
    expect(console.error).not.toHaveBeenCalled();
  });
});
