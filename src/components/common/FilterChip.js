// A list filter that opens its options in a sheet. A null `value` means that the filter is off.
import { chooseOption } from '../../services/feedback';
import Chip from './Chip';

const FilterChip = ({ label, value, options, onChange }) => {
  const selectedLabel = options.find(option => option.value === value)?.label;

  const openOptions = async () => {
    const chosenValue = await chooseOption({
      title: label,
      options,
      selectedValue: value,
    });
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  };

  return (
    <Chip
      label={value === null ? label : selectedLabel}
      aria-label={`${label}: ${selectedLabel}`}
      trailingIcon="chevron-down"
      isActive={value !== null}
      onPress={openOptions}
    />
  );
};

export default FilterChip;
