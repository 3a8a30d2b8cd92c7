// Measures a view.
import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has been laid out. */
export const useLayoutSize = () => {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => {
    // A covered screen reports a size of zero.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };
  return [size, onLayout];
};
