// A Material Design glyph, hidden from screen readers. `color` is a color token or a tone's color.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { colors } from '../../constants/theme';

const Icon = ({ name, size = 22, color = 'secondary', style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color] ?? color}
    style={style}
  />
);

export default memo(Icon);
