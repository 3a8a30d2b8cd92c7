// A small round icon in a corner of a thumbnail. `fill` is a color token.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import Icon from '../common/Icon';

const PhotoMarker = ({ corner, icon, fill = 'actionFill' }) => (
  <View
    style={[styles.marker, styles[corner], { backgroundColor: colors[fill] }]}
  >
    {icon ? <Icon name={icon} size={16} color="onFill" /> : null}
  </View>
);

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.onFill,
    borderRadius: radii.pill,
  },
  topRight: { top: spacing.xs, right: spacing.xs },
  bottomLeft: { bottom: spacing.xs, left: spacing.xs },
  bottomRight: { bottom: spacing.xs, right: spacing.xs },
});

export default PhotoMarker;
