// An icon-only button. `isOnHeader` gives the translucent look used on the gradient header.
import { StyleSheet } from 'react-native';
import { colors, radii, TOUCH_TARGET } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'title',
  isOnHeader = false,
  style,
  children,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, isOnHeader && styles.onHeader, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={24} color={isOnHeader ? 'onFill' : color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  onHeader: { backgroundColor: colors.headerButton },
});

export default IconButton;
