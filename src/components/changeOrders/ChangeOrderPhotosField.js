// The photos of the enclosing form: `photoIds` lists them all, and `pickedPhotos` holds the files not yet queued.
import { useFormikContext } from 'formik';
import { MAX_CHANGE_ORDER_PHOTO_COUNT } from '../../../domain/changeOrders';
import { findEntry, removeEntry } from '../../../domain/entryLists';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useRecordsById } from '../../hooks/useRecords';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import PhotoAttachments from '../photos/PhotoAttachments';

const ChangeOrderPhotosField = () => {
  const { values, setValues } = useFormikContext();
  const { photoIds, pickedPhotos } = values;
  const { pickPhotos, discardPhotos } = usePhotoPicker();
  const photosById = useRecordsById('photos');
  const remainingCount = MAX_CHANGE_ORDER_PHOTO_COUNT - photoIds.length;

  const [addPhotos] = useAction(async () => {
    const photos = await pickPhotos({ limit: remainingCount });
    await setValues(current => ({
      ...current,
      photoIds: [...current.photoIds, ...photos.map(photo => photo.id)],
      pickedPhotos: [...current.pickedPhotos, ...photos],
    }));
  });

  const [removePhoto] = useAction(async ({ id }) => {
    await setValues({
      ...values,
      photoIds: photoIds.filter(photoId => photoId !== id),
      pickedPhotos: removeEntry(pickedPhotos, id),
    });
    await discardPhotos(pickedPhotos.filter(photo => photo.id === id));
  });

  return (
    <Card
      title="Photos"
      action={
        remainingCount > 0 && (
          <Button
            variant="text"
            icon="camera-outline"
            label="Add photos"
            onPress={addPhotos}
          />
        )
      }
    >
      <PhotoAttachments
        photos={photoIds.map(
          id => findEntry(pickedPhotos, id) ?? photosById[id] ?? { id },
        )}
        onRemove={removePhoto}
      />
      <Text variant="secondary">
        Show the customer what you found. Up to {MAX_CHANGE_ORDER_PHOTO_COUNT}.
      </Text>
    </Card>
  );
};

export default ChangeOrderPhotosField;
