// Scrolls the topmost field error into view after each refused submit.
import minBy from 'lodash-es/minBy.js';
import { createContext, useEffect, useRef, useState } from 'react';

/** Holds the Set of the form's error elements that are mounted. */
export const ErrorElementsContext = createContext(null);

// The height of the label and the input that are above an error.
const FIELD_HEIGHT = 140;

const revealFirstError = (scrollView, errorElements) => {
  const error = minBy(
    [...errorElements].map(element => element.getBoundingClientRect()),
    'top',
  );
  if (!scrollView || !error) {
    return;
  }
  const fieldTop = error.top - FIELD_HEIGHT;
  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  if (fieldTop < viewport.top || error.bottom > viewport.bottom) {
    const content = scrollView.getInnerViewRef().getBoundingClientRect();
    scrollView.scrollTo({ y: Math.max(0, fieldTop - content.top) });
  }
};

/** Returns `{ scrollViewRef, errorElements }`. `errorElements` is the value for ErrorElementsContext. */
export const useRevealFirstError = refusedSubmitCount => {
  const scrollViewRef = useRef(null);
  const [errorElements] = useState(() => new Set());

  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      revealFirstError(scrollViewRef.current, errorElements),
    );
    return () => cancelAnimationFrame(frameId);
  }, [refusedSubmitCount, errorElements]);

  return { scrollViewRef, errorElements };
};
