// A lead's score inside a ring that fills, and turns from blue to red, as the score rises.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../constants/theme';
import Text from '../common/Text';

const RING = { cx: 26, cy: 26, r: 23, fill: 'none', strokeWidth: 4 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const getRingColor = score => {
  if (score >= 70) {
    return colors.dangerFill;
  }
  return score >= 45 ? colors.warning : colors.accent;
};

const ScoreRing = ({ score, size = 52 }) => (
  <View
    accessible
    role="img"
    aria-label={`Score ${score}`}
    style={[styles.ring, { width: size, height: size }]}
  >
    <Svg
      width={size}
      height={size}
      viewBox="0 0 52 52"
      style={StyleSheet.absoluteFill}
    >
      <Circle {...RING} stroke={colors.border} />
      <Circle
        {...RING}
        stroke={getRingColor(score)}
        strokeLinecap="round"
        strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
        transform="rotate(-90 26 26)"
      />
    </Svg>
    <Text variant={size > 60 ? 'title' : 'strong'} maxFontSizeMultiplier={1.4}>
      {score}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(ScoreRing);
