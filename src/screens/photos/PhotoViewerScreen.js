// Shows the photos of a message or a change order full screen. `photoIds` is comma-separated.
import PhotoViewer from '../../components/photos/PhotoViewer';
import { useRecordsById } from '../../hooks/useRecords';

const PhotoViewerScreen = ({ route }) => {
  const { photoId, photoIds = photoId } = route.params;
  const photosById = useRecordsById('photos');
  return (
    <PhotoViewer
      photos={photoIds.split(',').map(id => photosById[id] ?? { id })}
      initialPhotoId={photoId}
    />
  );
};

export default PhotoViewerScreen;
