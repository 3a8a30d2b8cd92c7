// A gable drawn at the typed pitch, to compare with the roof in front of you.
import { memo } from 'react';
import Svg, { Polygon } from 'react-native-svg';
import { colors, tones } from '../../constants/theme';

const WIDTH = 88;
const HEIGHT = 32;
const MARGIN = 2;

const PitchDiagram = ({ pitchRise }) => {
  const slope = pitchRise / 12;
  const run = Math.min(WIDTH / 2 - MARGIN, (HEIGHT - 2 * MARGIN) / slope);
  const centerX = WIDTH / 2;
  const eaveY = (HEIGHT + run * slope) / 2;
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polygon
        points={`${centerX - run},${eaveY} ${centerX},${HEIGHT - eaveY} ${centerX + run},${eaveY}`}
        fill={tones.blue.background}
        stroke={colors.action}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default memo(PitchDiagram);
