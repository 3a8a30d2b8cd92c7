// Photos that were picked and not yet sent. Tapping one removes it.
import { StyleSheet } from 'react-native';
import Row from '../common/Row';
import PhotoMarker from './PhotoMarker';
import PhotoTile from './PhotoTile';

const PhotoAttachments = ({ photos, onRemove }) =>
  photos.length > 0 && (
    <Row wraps>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={`Remove photo ${index + 1}`}
          onPress={() => onRemove(photo)}
          style={styles.tile}
        >
          <PhotoMarker corner="topRight" icon="close" fill="inverseSurface" />
        </PhotoTile>
      ))}
    </Row>
  );

const styles = StyleSheet.create({
  tile: { width: 64 },
});

export default PhotoAttachments;
