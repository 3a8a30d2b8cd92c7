// Themed text. `variant` is a typography token and `color` a color token.
import { Text as NativeText } from 'react-native';
import { colors, typography } from '../../constants/theme';

const Text = ({ variant = 'body', color, style, ...textProps }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[typography[variant], color && { color: colors[color] }, style]}
    {...textProps}
  />
);

export default Text;
