// Draws a photo's arrows and circles over an image that covers the same box.
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listAnnotationLayers } from '../../../domain/photoAnnotations';

const AnnotationLayer = ({ photo }) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`0 0 ${photo.width} ${photo.height}`}
    preserveAspectRatio="xMidYMid slice"
    style={StyleSheet.absoluteFill}
  >
    {listAnnotationLayers(photo).map(({ path, color, strokeWidth }) => (
      <Path
        key={color}
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ))}
  </Svg>
);

export default AnnotationLayer;
