// A field's error message, which the enclosing FormScreen can scroll to.
import { useContext, useEffect, useRef } from 'react';
import { ErrorElementsContext } from '../../hooks/useRevealFirstError';
import Text from '../common/Text';

const FieldError = ({ message }) => {
  const errorElements = useContext(ErrorElementsContext);
  const textRef = useRef(null);

  useEffect(() => {
    const element = textRef.current;
    errorElements?.add(element);
    return () => errorElements?.delete(element);
  }, [errorElements]);

  return (
    <Text
      ref={textRef}
      role="alert"
      aria-live="polite"
      variant="secondary"
      color="danger"
    >
      {message}
    </Text>
  );
};

export default FieldError;
