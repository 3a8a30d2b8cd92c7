// Design tokens. LOOK.md explains where each one is used.
import { Appearance } from 'react-native';

const lightColors = {
  page: '#f2f6ff',
  surface: '#ffffff',
  surfaceMuted: '#f3f4f6',
  surfaceTint: '#eff6ff',
  border: '#e5e7eb',
  fieldBorder: '#6b7280',
  title: '#111827',
  body: '#1f2937',
  secondary: '#4b5563',
  action: '#1e40af',
  actionFill: '#1e40af',
  accent: '#2563eb',
  danger: '#b91c1c',
  dangerFill: '#dc2626',
  success: '#047857',
  warning: '#b45309',
  onFill: '#ffffff',
  inverseSurface: '#1f2937',
  headerTop: '#2563eb',
  headerBottom: '#1e40af',
  headerButton: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(17, 24, 39, 0.55)',
  // Signatures and photos keep their colors in both schemes.
  paper: '#ffffff',
  ink: '#111827',
  photoBackdrop: '#000000',
};

const darkColors = {
  ...lightColors,
  page: '#0b1220',
  surface: '#162033',
  surfaceMuted: '#222e44',
  surfaceTint: '#1b2c52',
  border: '#2c3a52',
  fieldBorder: '#8793a6',
  title: '#f9fafb',
  body: '#e5e7eb',
  secondary: '#b3bccb',
  action: '#93c5fd',
  actionFill: '#2563eb',
  accent: '#60a5fa',
  danger: '#fca5a5',
  success: '#6ee7b7',
  warning: '#fbbf24',
  inverseSurface: '#374151',
  headerTop: '#1e40af',
  headerBottom: '#172554',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const lightTones = {
  blue: { foreground: '#1e40af', background: '#dbeafe' },
  green: { foreground: '#065f46', background: '#d1fae5' },
  amber: { foreground: '#78350f', background: '#fef3c7' },
  red: { foreground: '#991b1b', background: '#fee2e2' },
  purple: { foreground: '#5b21b6', background: '#ede9fe' },
  gray: { foreground: '#374151', background: '#f3f4f6' },
};

const darkTones = {
  blue: { foreground: '#bfdbfe', background: '#1e3a8a' },
  green: { foreground: '#a7f3d0', background: '#064e3b' },
  amber: { foreground: '#fde68a', background: '#4d2a0a' },
  red: { foreground: '#fecaca', background: '#6b1a1a' },
  purple: { foreground: '#ddd6fe', background: '#42198a' },
  gray: { foreground: '#e5e7eb', background: '#334155' },
};

// Read once, because style sheets are static: a scheme change applies at the next launch.
export const isDarkScheme = Appearance.getColorScheme() === 'dark';
export const colors = isDarkScheme ? darkColors : lightColors;
export const tones = isDarkScheme ? darkTones : lightTones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 };
export const radii = {
  field: 8,
  card: 12,
  largeCard: 16,
  header: 20,
  pill: 999,
};
export const TOUCH_TARGET = 48;
export const MAX_PICKER_WIDTH = 560;
// Headers do not scroll, so their text grows less than the content's.
export const MAX_HEADER_FONT_SCALE = 1.4;
export const PRESSED_OPACITY = 0.65;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 40,
    color: colors.title,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    color: colors.title,
  },
  heading: {
    fontFamily: fonts.semiBold,
    fontSize: 18,
    lineHeight: 24,
    color: colors.title,
  },
  strong: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    lineHeight: 22,
    color: colors.title,
  },
  body: {
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
    color: colors.body,
  },
  label: {
    fontFamily: fonts.medium,
    fontSize: 14,
    lineHeight: 20,
    color: colors.body,
  },
  secondary: {
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 20,
    color: colors.secondary,
  },
  caption: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    color: colors.secondary,
  },
};

export const cardSurface = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderRadius: radii.card,
  borderWidth: 1,
  boxShadow: '0 1px 3px rgba(17, 24, 39, 0.06)',
};
