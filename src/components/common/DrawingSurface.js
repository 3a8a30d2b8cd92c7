// Tracks one finger. Points are `{ x, y }` in fractions of the surface, and `children` is a function
// of the stroke in progress.
import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash-es/clamp.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const DrawingSurface = ({ label, style, onStroke, children }) => {
  const navigation = useNavigation();
  const [size, onLayout] = useLayoutSize();
  const [points, setPoints] = useState([]);
  // Several touch events can arrive between two renders.
  const pointsRef = useRef(points);

  // From iOS 26, a rightward stroke anywhere on the screen is also the system's Back swipe.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  const replacePoints = nextPoints => {
    pointsRef.current = nextPoints;
    setPoints(nextPoints);
  };
  const addPoint = ({ x, y }) =>
    replacePoints([
      ...pointsRef.current,
      { x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) },
    ]);
  const finishStroke = () => {
    if (pointsRef.current.length > 0) {
      onStroke(pointsRef.current);
      replacePoints([]);
    }
  };

  // With no minimum distance, the gesture activates natively before an enclosing ScrollView can.
  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .enabled(size !== null)
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={onLayout}
        style={style}
      >
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          {children(points)}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});

export default DrawingSurface;
