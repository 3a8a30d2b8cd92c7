// A dropdown whose options open in a bottom sheet.
import { useState } from 'react';
import { chooseOption } from '../../services/feedback';
import PickerButton from './PickerButton';

const findLabel = (options, value) =>
  options.find(option => option.value === value)?.label;

/** A choice is shown at once, and `value` again when the promise that `onChange` returns has settled. */
const Select = ({
  label,
  value,
  options,
  valueLabel = findLabel(options, value),
  onChange,
  ...buttonProps
}) => {
  const [pendingValue, setPendingValue] = useState();
  const openOptions = async () => {
    const chosenValue = await chooseOption({
      title: label,
      options,
      selectedValue: value ?? null,
      onAnswer: setPendingValue,
    });
    try {
      if (chosenValue !== undefined && chosenValue !== value) {
        await onChange(chosenValue);
      }
    } finally {
      setPendingValue(undefined);
    }
  };
  return (
    <PickerButton
      label={label}
      valueLabel={findLabel(options, pendingValue) ?? valueLabel}
      onPress={openOptions}
      {...buttonProps}
    />
  );
};

export default Select;
