// The thumbnails of a message or a change order, queued or uploaded. Each opens the viewer.
import { useNavigation } from '@react-navigation/native';
import { useRecordsById } from '../../hooks/useRecords';
import Row from '../common/Row';
import PhotoTile from './PhotoTile';

const PhotoGrid = ({ photoIds, tileSize = 96 }) => {
  const navigation = useNavigation();
  const photosById = useRecordsById('photos');
  return (
    photoIds.length > 0 && (
      <Row wraps gap="xs">
        {photoIds.map((id, index) => (
          <PhotoTile
            key={id}
            // Customers see this grid when they sign, so it leaves out the team's sharing marker.
            photo={{ ...photosById[id], id, isShared: false }}
            label={`Photo ${index + 1}`}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photoId: id,
                photoIds: photoIds.join(','),
              })
            }
            style={{ width: tileSize }}
          />
        ))}
      </Row>
    )
  );
};

export default PhotoGrid;
