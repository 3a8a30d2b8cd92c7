// Copies text to the clipboard and confirms it.
import { showToast } from '../services/feedback';
import { useAction } from './useAction';
import { useDevice } from './useDevice';

/** Returns `copyText(text, confirmation)`, which shows its own failure. */
export const useCopyText = () => {
  const { clipboard } = useDevice();
  const [copyText] = useAction(async (text, confirmation) => {
    await clipboard.copyText(text);
    showToast(confirmation);
  });
  return copyText;
};
