// A dropdown whose options open in a bottom sheet.
import { chooseOption } from '../../services/feedback';
import PickerButton from './PickerButton';

const Select = ({ label, value, options, onChange, ...buttonProps }) => {
  const openOptions = async () => {
    const chosenValue = await chooseOption({
      title: label,
      options,
      selectedValue: value ?? null,
    });
    if (chosenValue !== undefined && chosenValue !== value) {
      onChange(chosenValue);
    }
  };
  return (
    <PickerButton
      label={label}
      valueLabel={options.find(option => option.value === value)?.label}
      onPress={openOptions}
      {...buttonProps}
    />
  );
};

export default Select;
