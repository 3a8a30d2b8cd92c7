// App-wide confirmation dialogs, option sheets and toasts. FeedbackHost renders them.
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

// iOS cannot present the camera, a share sheet or another Modal until this one is dismissed.
const MODAL_DISMISSAL_MS = Platform.select({ ios: 100, default: 0 });

export const feedbackStore = createStore(() => ({
  confirmation: null,
  optionSheet: null,
  toast: null,
  footerSize: null,
}));

const openPrompt = (slotName, options) =>
  new Promise(resolve => {
    const prompt = {
      ...options,
      respond: answer => {
        if (feedbackStore.getState()[slotName] === prompt) {
          feedbackStore.setState({ [slotName]: null });
        }
        options.onAnswer?.(answer);
        setTimeout(resolve, MODAL_DISMISSAL_MS, answer);
      },
    };
    feedbackStore.getState()[slotName]?.respond(undefined);
    feedbackStore.setState({ [slotName]: prompt });
  });

/** `options` is `{ title, message, confirmLabel, cancelLabel?, isDestructive? }`. Resolves to true on confirmation. */
export const confirmAction = options => openPrompt('confirmation', options);

/**
 * `sheet` is `{ title, selectedValue?, options: [{ value, label, detail?, icon?, isDestructive? }] }`.
 * Resolves to the chosen value, or to undefined when the sheet is dismissed. `sheet.onAnswer` receives
 * the same value at once, before the sheet has closed.
 */
export const chooseOption = sheet => openPrompt('optionSheet', sheet);

/** Shows `actions` (`[{ label, icon?, onPress }]`, falsy entries skipped) and runs the chosen one. */
export const showActionMenu = async (title, actions) => {
  const options = actions
    .filter(Boolean)
    .map((action, index) => ({ ...action, value: index }));
  const index = await chooseOption({ title, options });
  await options[index]?.onPress();
};

/** `action` is an optional `{ label, onPress }`. */
export const showToast = (message, action) =>
  feedbackStore.setState({ toast: { message, action } });

export const showError = error =>
  feedbackStore.setState({ toast: { message: error.message, isError: true } });

export const dismissToast = () => feedbackStore.setState({ toast: null });

export const dismissError = () => {
  if (feedbackStore.getState().toast?.isError) {
    dismissToast();
  }
};

/** Keeps toasts above a footer of `footerSize` until the returned function is called. */
export const registerFooter = footerSize => {
  feedbackStore.setState({ footerSize });
  return () => {
    if (feedbackStore.getState().footerSize === footerSize) {
      feedbackStore.setState({ footerSize: null });
    }
  };
};
