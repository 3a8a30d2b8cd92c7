// Leaves its children out of a screen's first frame, and adds them in an interruptible render.
import { useDeferredValue } from 'react';

const BelowFold = ({ children }) => {
  const isPastFirstFrame = useDeferredValue(true, false);
  return isPastFirstFrame ? children : null;
};

export default BelowFold;
