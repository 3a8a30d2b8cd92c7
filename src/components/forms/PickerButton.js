// Looks like a field, shows the current value, and opens a picker.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FieldFrame, { fieldStyles } from './FieldFrame';

const PickerButton = ({
  label,
  valueLabel,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  hint,
  ...touchableProps
}) => (
  <FieldFrame label={label} error={error} hint={hint}>
    <Touchable
      aria-label={`${label}: ${valueLabel ?? placeholder}`}
      style={[fieldStyles.box, error && fieldStyles.invalid]}
      {...touchableProps}
    >
      <Text
        color={valueLabel ? 'body' : 'secondary'}
        numberOfLines={1}
        style={styles.value}
      >
        {valueLabel ?? placeholder}
      </Text>
      <Icon name={icon} size={20} />
    </Touchable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});

export default PickerButton;
