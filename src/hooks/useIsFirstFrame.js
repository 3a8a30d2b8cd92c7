// True when a component mounts, then false in an interruptible render that follows.
import { useDeferredValue } from 'react';

export const useIsFirstFrame = () => useDeferredValue(false, true);
