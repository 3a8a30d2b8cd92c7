// The base of every control: a button role, and visible pressed and disabled states.
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '../../constants/theme';

const Touchable = ({
  role = 'button',
  disabled,
  style,
  onPress,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  dimmed: { opacity: PRESSED_OPACITY },
});

export default Touchable;
