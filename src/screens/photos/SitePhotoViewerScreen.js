// Pages through a site's photos, or those of one `stage`, with their captions and actions.
import EmptyState from '../../components/common/EmptyState';
import StackScreen from '../../components/layout/StackScreen';
import PhotoLoadState from '../../components/photos/PhotoLoadState';
import PhotoViewer from '../../components/photos/PhotoViewer';
import SitePhotoDetails from '../../components/photos/SitePhotoDetails';
import { useSitePhotoActions } from '../../hooks/useSitePhotoActions';
import { useSitePhotos } from '../../hooks/useSitePhotos';

const SitePhotoViewerScreen = ({ navigation, route }) => {
  const { leadId, photoId, stage } = route.params;
  const { photos: sitePhotos, ...loadStatus } = useSitePhotos(leadId);
  const { updatePhotos, deletePhotos } = useSitePhotoActions(
    leadId,
    sitePhotos,
  );
  // The opened photo stays in view when an edit moves it to another stage.
  const photos = sitePhotos.filter(
    photo => !stage || photo.stage === stage || photo.id === photoId,
  );

  const deletePhoto = async photo => {
    if ((await deletePhotos([photo])) && photos.length === 1) {
      navigation.goBack();
    }
  };

  if (photos.length === 0) {
    return (
      <StackScreen title="Photo">
        <PhotoLoadState {...loadStatus}>
          <EmptyState
            icon="image-off-outline"
            title="This photo isn’t available"
            message="It may have been deleted."
          />
        </PhotoLoadState>
      </StackScreen>
    );
  }
  return (
    <PhotoViewer
      photos={photos}
      initialPhotoId={photoId}
      renderDetails={photo => (
        <SitePhotoDetails
          photo={photo}
          onShareChange={isShared => updatePhotos([photo], { isShared })}
          onDelete={() => deletePhoto(photo)}
        />
      )}
    />
  );
};

export default SitePhotoViewerScreen;
