// Moves the keyboard focus to the start of a new pane, and back to its opener when the pane closes.
// Without it, Tab would have to pass every row of an endless list to reach the detail.
import { useEffect, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const PaneFocus = () => {
  const startRef = useRef(null);
  const openerRef = useRef(null);

  // Runs before the pane's own `autoFocus`, which therefore wins.
  useLayoutEffect(() => {
    const { activeElement } = startRef.current.ownerDocument;
    if (activeElement.matches(':focus-visible')) {
      openerRef.current = activeElement;
      startRef.current.focus();
    }
  }, []);

  useEffect(
    () => () => {
      const opener = openerRef.current;
      if (opener?.ownerDocument.activeElement.matches('body')) {
        opener.focus({ preventScroll: true });
      }
    },
    [],
  );

  return <View ref={startRef} tabIndex={-1} />;
};

export default PaneFocus;
