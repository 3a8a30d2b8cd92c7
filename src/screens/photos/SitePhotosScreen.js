// Every photo of a lead and its job, by stage. Select mode changes many at once.
import xor from 'lodash-es/xor.js';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_STAGE_LABELS } from '../../../domain/photos';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import EmptyState from '../../components/common/EmptyState';
import StackScreen from '../../components/layout/StackScreen';
import PhotoLoadState from '../../components/photos/PhotoLoadState';
import PhotoSelectionBar from '../../components/photos/PhotoSelectionBar';
import PhotoStageChips from '../../components/photos/PhotoStageChips';
import SitePhotoList from '../../components/photos/SitePhotoList';
import UploadProgress from '../../components/photos/UploadProgress';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSitePhotoActions } from '../../hooks/useSitePhotoActions';
import { useSitePhotos } from '../../hooks/useSitePhotos';

const SitePhotosScreen = ({ navigation, route }) => {
  const { leadId } = route.params;
  const lead = useCachedRecord('leads', leadId);
  const { photos: sitePhotos, ...loadStatus } = useSitePhotos(leadId);
  const actions = useSitePhotoActions(leadId, sitePhotos);
  const [stage, setStage] = useState(null);
  // Null outside select mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const [addPhotos, isAdding] = useAction(source =>
    actions.addPhotos({ source, stage }),
  );
  const photos = stage
    ? sitePhotos.filter(photo => photo.stage === stage)
    : sitePhotos;
  const selectedPhotos = photos.filter(photo => selectedIds?.has(photo.id));

  const endSelection = () => setSelectedIds(null);
  const togglePhoto = useCallback(
    ({ id }) => setSelectedIds(ids => new Set(xor([...ids], [id]))),
    [],
  );
  const openPhoto = useCallback(
    ({ id }) =>
      navigation.navigate('SitePhotoViewer', {
        leadId,
        photoId: id,
        ...(stage && { stage }),
      }),
    [navigation, leadId, stage],
  );

  const selectModeProps = {
    title: `${selectedPhotos.length} selected`,
    actions: (
      <>
        <Button
          label="Select all"
          variant="text"
          onPress={() => setSelectedIds(new Set(photos.map(photo => photo.id)))}
        />
        <Button label="Done" variant="text" onPress={endSelection} />
      </>
    ),
    footer: (
      <PhotoSelectionBar
        photos={selectedPhotos}
        actions={actions}
        onDone={endSelection}
      />
    ),
  };
  const browseModeProps = {
    title: 'Site photos',
    subtitle: lead?.name,
    actions: photos.length > 0 && (
      <Button
        label="Select"
        variant="text"
        onPress={() => setSelectedIds(new Set())}
      />
    ),
    footer: (
      <Columns minColumnWidth={156}>
        <Button
          label="Library"
          icon="image-multiple-outline"
          variant="secondary"
          isBusy={isAdding}
          onPress={() => addPhotos('library')}
        />
        <Button
          label="Take photo"
          icon="camera-outline"
          disabled={isAdding}
          onPress={() => addPhotos('camera')}
        />
      </Columns>
    ),
  };

  return (
    <StackScreen
      isScrollable={false}
      {...(selectedIds ? selectModeProps : browseModeProps)}
    >
      <View style={styles.toolbar}>
        <PhotoStageChips
          photos={sitePhotos}
          stage={stage}
          onChange={setStage}
        />
        <UploadProgress photos={sitePhotos} />
      </View>
      {photos.length > 0 ? (
        <SitePhotoList
          key={stage}
          photos={photos}
          selectedIds={selectedIds}
          onPressPhoto={selectedIds ? togglePhoto : openPhoto}
        />
      ) : (
        <PhotoLoadState {...loadStatus}>
          <EmptyState
            icon="camera-outline"
            title={
              stage ? `No ${PHOTO_STAGE_LABELS[stage]} photos` : 'No photos yet'
            }
            message={
              stage
                ? 'Photos you add now go in this stage.'
                : 'Only your team sees them until you choose some for the customer.'
            }
          />
        </PhotoLoadState>
      )}
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
  },
});

export default SitePhotosScreen;
