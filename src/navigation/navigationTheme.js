// The theme's tokens in React Navigation's format.
import { DefaultTheme } from '@react-navigation/native';
import mapValues from 'lodash-es/mapValues.js';
import { colors, fonts, isDarkScheme } from '../constants/theme';

export const navigationTheme = {
  dark: isDarkScheme,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.surface,
    text: colors.title,
    border: colors.border,
    notification: colors.dangerFill,
  },
  fonts: mapValues(DefaultTheme.fonts, () => ({
    fontFamily: fonts.semiBold,
    fontWeight: 'normal',
  })),
};
