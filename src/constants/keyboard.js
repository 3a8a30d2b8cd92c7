// How every scrolling view treats the on-screen keyboard.
import { Platform } from 'react-native';

export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // iOS number pads have no key that closes them.
  keyboardDismissMode: Platform.select({ ios: 'on-drag' }),
};
