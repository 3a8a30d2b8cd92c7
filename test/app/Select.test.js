import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Select from '../../src/components/forms/Select';
import { feedbackStore } from '../../src/services/feedback';
import { toOptions } from '../../src/utils/toOptions';

const OPTIONS = toOptions({ dana: 'Dana', luis: 'Luis' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const chooseLuis = onChange => {
  render(
    <Select
      label="Assignee"
      value="dana"
      options={OPTIONS}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
  act(() => feedbackStore.getState().optionSheet.respond('luis'));
};

test('a choice shows before the sheet has closed', () => {
  chooseLuis(jest.fn());
  expect(screen.getByRole('button')).toHaveAccessibleName('Assignee: Luis');
});

test('a choice stays while it is being saved', async () => {
  chooseLuis(() => new Promise(() => {}));
  await act(() => jest.runAllTimersAsync());
  expect(screen.getByRole('button')).toHaveAccessibleName('Assignee: Luis');
});

test('a choice that was not saved gives way to the stored value', async () => {
  chooseLuis(async () => {});
  await act(() => jest.runAllTimersAsync());
  expect(screen.getByRole('button')).toHaveAccessibleName('Assignee: Dana');
});
