// Mounts and updates its children in an interruptible render, after the rest of the screen is drawn.
import { useDeferredValue } from 'react';

const BelowFold = ({ children }) => useDeferredValue(children, null);

export default BelowFold;
