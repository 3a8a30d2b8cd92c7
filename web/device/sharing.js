// The clipboard and the share sheet.
import { showToast } from '../../src/services/feedback';

export const clipboard = {
  copyText: text =>
    navigator.clipboard.writeText(text).catch(cause => {
      throw new Error(
        'The browser blocked copying. Allow the clipboard for this site and try again.',
        { cause },
      );
    }),
};

export const share = {
  shareText: async ({ title, message }) => {
    // Firefox, and Chrome on Linux, have no share sheet on the desktop.
    if (!navigator.share) {
      await clipboard.copyText(message);
      showToast('Copied. Paste it wherever you want to share it.');
      return true;
    }
    try {
      await navigator.share({ title, text: message });
      return true;
    } catch (cause) {
      if (cause.name === 'AbortError') {
        return false;
      }
      throw new Error('Sharing didn’t open. Try again.', { cause });
    }
  },
};
