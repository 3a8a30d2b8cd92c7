import { nativeModules } from './nativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import DateTimeInput from '../../../src/device/DateTimeInput';
import PinMap from '../../../src/device/PinMap';

const ANDROID_DIALOGS = {
  date: nativeModules.RNCDatePicker,
  time: nativeModules.RNCTimePicker,
};

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Opens the picker, moves it to `date`, and confirms or cancels. Resolves to the `onChange` mock. */
const operatePicker = async ({ mode, value, date, isConfirmed = true }) => {
  const onChange = jest.fn();
  const timestamp = date.getTime();
  ANDROID_DIALOGS[mode].open.mockResolvedValue(
    isConfirmed
      ? { action: `${mode}SetAction`, timestamp }
      : { action: 'dismissedAction' },
  );
  render(
    <DateTimeInput
      label="Start"
      mode={mode}
      value={value}
      onChange={onChange}
    />,
  );
  await pressButton(/^Start:/);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Start'), 'change', {
      nativeEvent: { timestamp },
    });
    await pressButton(isConfirmed ? 'Done' : 'Cancel');
  }
  return onChange;
};

test('a picked date keeps its calendar day', async () => {
  const onChange = await operatePicker({
    mode: 'date',
    value: null,
    date: new Date(2027, 2, 14, 23, 30),
  });
  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

test('a picked time is read in GMT, whatever the phone’s zone', async () => {
  const onChange = await operatePicker({
    mode: 'time',
    value: '09:00',
    date: new Date('2027-03-14T02:30:00Z'),
  });
  expect(onChange).toHaveBeenCalledWith('02:30');
});

test('cancelling the picker changes nothing', async () => {
  const onChange = await operatePicker({
    mode: 'time',
    value: '13:05',
    date: new Date(),
    isConfirmed: false,
  });
  expect(onChange).not.toHaveBeenCalled();
  expect(
    screen.getByRole('button', { name: 'Start: 1:05 PM' }),
  ).toBeOnTheScreen();
});

test('a tap on an editable map places the pin', () => {
  const onPlacePin = jest.fn();
  render(<PinMap pin={null} onPlacePin={onPlacePin} />);
  screen.UNSAFE_getByType(MapView).props.onPress({
    nativeEvent: { coordinate: { latitude: 30.27, longitude: -97.74 } },
  });
  expect(onPlacePin).toHaveBeenCalledWith({ lat: 30.27, lng: -97.74 });
});

test('a read-only map is fixed on its pin', () => {
  render(<PinMap pin={{ lat: 30.27, lng: -97.74 }} />);
  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: 'google',
    scrollEnabled: false,
    region: { latitude: 30.27, longitude: -97.74 },
  });
});
