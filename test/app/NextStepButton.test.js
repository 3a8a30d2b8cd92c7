import { act, fireEvent, render, screen } from '@testing-library/react-native';
import NextStepButton from '../../src/components/appointments/NextStepButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [200, []],
  [1000, [['on_site']]],
])('a tap %d ms after a status change sets %j', (delayMs, expectedCalls) => {
  const onChangeStatus = jest.fn();
  render(<NextStepButton status="scheduled" onChangeStatus={onChangeStatus} />);
  screen.rerender(
    <NextStepButton status="en_route" onChangeStatus={onChangeStatus} />,
  );
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByRole('button', { name: 'I’m on site' }));

  expect(onChangeStatus.mock.calls).toEqual(expectedCalls);
});
