// The browser's own date or time input, styled as a field.
import { View } from 'react-native';
import FieldFrame, { fieldStyles } from '../../src/components/forms/FieldFrame';
import { colors, fonts, isDarkScheme } from '../../src/constants/theme';

const inputStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  border: 0,
  padding: 0,
  background: 'none',
  color: colors.body,
  font: `16px ${fonts.regular}`,
  colorScheme: isDarkScheme ? 'dark' : 'light',
};

const DateTimeInput = ({ label, mode, value, error, onChange }) => (
  <FieldFrame label={label} error={error}>
    <View style={[fieldStyles.box, error && fieldStyles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onChange={event => onChange(event.target.value || null)}
        style={inputStyle}
      />
    </View>
  </FieldFrame>
);

export default DateTimeInput;
