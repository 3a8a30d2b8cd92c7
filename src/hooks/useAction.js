// Runs a button's async action: tracks progress, ignores a double tap, and shows a failure.
import { useRef, useState } from 'react';
import { dismissError, showError } from '../services/feedback';

/** Returns `[runAction, isRunning]`. */
export const useAction = action => {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    // An earlier failure would otherwise stay on screen over this action's result.
    dismissError();
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};
