// The latest site photos of a lead and its job, with shortcuts to add more and to see them all.
import { useNavigation } from '@react-navigation/native';
import range from 'lodash-es/range.js';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSitePhotoActions } from '../../hooks/useSitePhotoActions';
import { useSitePhotos } from '../../hooks/useSitePhotos';
import { formatCount } from '../../utils/formatCount';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Text from '../common/Text';
import PhotoTile from './PhotoTile';
import UploadProgress from './UploadProgress';

const PREVIEW_COUNT = 4;

const describeEmptyState = ({ isLoading, error }) => {
  if (error) {
    return error.code === 'unreachable'
      ? 'No photos are saved on this device. You can still take new ones.'
      : error.message;
  }
  return isLoading
    ? 'Loading photos…'
    : 'No photos yet. Only your team sees them until you choose some for the customer.';
};

const SitePhotosCard = ({ leadId }) => {
  const navigation = useNavigation();
  const { photos, ...loadStatus } = useSitePhotos(leadId);
  const [addPhotos, isAdding] = useAction(
    useSitePhotoActions(leadId, photos).addPhotos,
  );
  const firstIndex = Math.max(0, photos.length - PREVIEW_COUNT);
  const sharedCount = photos.filter(photo => photo.isShared).length;

  return (
    <Card
      title="Site photos"
      action={
        <Button
          label="Add"
          aria-label="Add site photos"
          icon="camera-plus-outline"
          variant="text"
          isBusy={isAdding}
          onPress={addPhotos}
        />
      }
    >
      <UploadProgress photos={photos} />
      {photos.length === 0 ? (
        <Text variant="secondary">{describeEmptyState(loadStatus)}</Text>
      ) : (
        <View>
          <Row gap="xs">
            {range(firstIndex, firstIndex + PREVIEW_COUNT).map(index => (
              <View key={index} style={styles.cell}>
                {photos[index] && (
                  <PhotoTile
                    photo={photos[index]}
                    label={`Photo ${index + 1}`}
                    onPress={() =>
                      navigation.navigate('SitePhotoViewer', {
                        leadId,
                        photoId: photos[index].id,
                      })
                    }
                  />
                )}
              </View>
            ))}
          </Row>
          <ListRow
            title="See all photos"
            detail={`${formatCount(photos.length, 'photo')} · ${sharedCount || 'none'} shown to the customer`}
            onPress={() => navigation.navigate('SitePhotos', { leadId })}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1 },
});

export default SitePhotosCard;
