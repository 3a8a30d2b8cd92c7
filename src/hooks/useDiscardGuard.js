// Asks before leaving a screen throws away unsaved input.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmAction } from '../services/feedback';

export const useDiscardGuard = hasUnsavedInput => {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldDiscard = await confirmAction({
      title: 'Discard your changes?',
      message: 'What you typed here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });
};
