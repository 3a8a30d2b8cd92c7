// Draws a signature's path, filling its parent.
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_PAD } from '../../../domain/signatures';
import { colors } from '../../constants/theme';

const SignatureInk = ({ path, viewBox }) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={viewBox}
    preserveAspectRatio="xMinYMax meet"
  >
    <Path
      d={path}
      fill="none"
      stroke={colors.ink}
      strokeWidth={SIGNATURE_PAD.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default SignatureInk;
