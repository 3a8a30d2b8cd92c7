// The Eavesline mark: a white roof line on the header blue.
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import brandMark from '../../assets/brandMark.json';
import { colors } from '../../constants/theme';
import HeaderGradient from '../layout/HeaderGradient';

const BrandMark = ({ size = 64 }) => (
  <View
    role="img"
    aria-label="Eavesline"
    style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}
  >
    <HeaderGradient />
    <View>
      <Svg width={size} height={size} viewBox={brandMark.viewBox}>
        <Path
          d={brandMark.path}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={brandMark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  </View>
);

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
});

export default BrandMark;
