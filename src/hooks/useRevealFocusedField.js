// Scrolls the focused field into view once the keyboard has shrunk a ScrollView. iOS scrolls to a
// field only when it takes focus, which is before KeyboardAvoidingView has resized.
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the field's error or hint.
const BOTTOM_MARGIN = 32;

const revealFocusedField = scrollView => {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) {
    return;
  }
  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const hiddenHeight =
    input.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.bottom;
  if (hiddenHeight > 0) {
    const scrollOffset = viewport.top - content.getBoundingClientRect().top;
    scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
  }
};

/** Returns the ref to pass to the ScrollView. */
export const useRevealFocusedField = () => {
  const scrollViewRef = useRef(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedField(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
};
