// Themed text. `variant` is a typography token and `color` a color token.
import mapValues from 'lodash-es/mapValues.js';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../../constants/theme';

// As in the iOS and Android type scales, text that is already large grows less.
const MAX_FONT_SCALES = { display: 1.4, title: 1.5, heading: 1.8 };

const Text = ({ variant = 'body', color, style, ...textProps }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
    style={[variantStyles[variant], colorStyles[color], style]}
    {...textProps}
  />
);

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(mapValues(colors, color => ({ color })));

export default Text;
