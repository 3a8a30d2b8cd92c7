// A square thumbnail that is a button. Children are laid over it.
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import Touchable from '../common/Touchable';
import PhotoImage from './PhotoImage';
import PhotoMarker from './PhotoMarker';

const SYNC_MARKERS = {
  pending: {
    icon: 'clock-outline',
    fill: 'inverseSurface',
    description: 'waiting to send',
  },
  failed: {
    icon: 'alert-circle-outline',
    fill: 'dangerFill',
    description: 'not sent',
  },
};

const PhotoTile = ({ photo, label, style, children, ...touchableProps }) => {
  // The image loads asynchronously anyway, so the grid is drawn before its queries are set up.
  const isFirstFrame = useIsFirstFrame();
  const syncMarker = SYNC_MARKERS[photo.syncState];
  const labelParts = [
    label,
    photo.caption,
    photo.isShared && 'shown to customer',
    syncMarker?.description,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.tile, style]}
      {...touchableProps}
    >
      {!isFirstFrame && <PhotoImage photo={photo} />}
      {photo.isShared ? <PhotoMarker corner="bottomLeft" icon="eye" /> : null}
      {syncMarker ? <PhotoMarker corner="bottomRight" {...syncMarker} /> : null}
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
});

export default PhotoTile;
