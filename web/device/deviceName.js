// A label such as "Chrome on Windows".
import Bowser from 'bowser';

const { browser, os } = Bowser.parse(navigator.userAgent);

export const deviceName = [browser.name || 'Browser', os.name]
  .filter(Boolean)
  .join(' on ');
