// What can be done to several selected site photos at once. `actions` is from useSitePhotoActions.
import { PHOTO_STAGE_LABELS } from '../../../domain/photos';
import { useAction } from '../../hooks/useAction';
import { chooseOption } from '../../services/feedback';
import { toOptions } from '../../utils/toOptions';
import ActionTile from '../common/ActionTile';
import Row from '../common/Row';

const PhotoSelectionBar = ({ photos, actions, onDone }) => {
  const isEmpty = photos.length === 0;
  const areAllShared = !isEmpty && photos.every(photo => photo.isShared);

  const [toggleSharing] = useAction(async () => {
    await actions.updatePhotos(photos, { isShared: !areAllShared });
    onDone();
  });
  const [chooseStage] = useAction(async () => {
    const stage = await chooseOption({
      title: 'Move to stage',
      options: toOptions(PHOTO_STAGE_LABELS),
    });
    if (stage) {
      await actions.updatePhotos(photos, { stage });
      onDone();
    }
  });
  const [deletePhotos] = useAction(async () => {
    if (await actions.deletePhotos(photos)) {
      onDone();
    }
  });

  return (
    <Row wraps>
      <ActionTile
        icon={areAllShared ? 'eye-off-outline' : 'eye-outline'}
        label={areAllShared ? 'Hide from customer' : 'Show to customer'}
        disabled={isEmpty}
        onPress={toggleSharing}
      />
      <ActionTile
        icon="tag-outline"
        label="Stage"
        disabled={isEmpty}
        onPress={chooseStage}
      />
      <ActionTile
        icon="trash-can-outline"
        label="Delete"
        disabled={isEmpty}
        onPress={deletePhotos}
      />
    </Row>
  );
};

export default PhotoSelectionBar;
