// A field that opens the platform's date or time picker.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import PickerButton from '../components/forms/PickerButton';
import DateTimeModal from './DateTimeModal';
import { PICKER_MODES } from './pickerValues';

const DateTimeInput = ({ label, mode, value, error, onChange }) => {
  const [isModalOpen, setIsModalOpen] = useState(false);
  const { icon, timeZoneName, toDate, toValue, formatLabel } =
    PICKER_MODES[mode];
  const pickerProps = { mode, timeZoneName, value: toDate(value) };
  const pickDate = date => onChange(toValue(date));

  const openPicker = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        onValueChange: (event, date) => pickDate(date),
      });
    } else {
      setIsModalOpen(true);
    }
  };

  return (
    <View>
      <PickerButton
        label={label}
        valueLabel={value ? formatLabel(value) : undefined}
        icon={icon}
        error={error}
        onPress={openPicker}
      />
      {isModalOpen && (
        <DateTimeModal
          title={label}
          pickerProps={pickerProps}
          onPick={pickDate}
          onClose={() => setIsModalOpen(false)}
        />
      )}
    </View>
  );
};

export default DateTimeInput;
