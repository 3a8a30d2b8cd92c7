// The `photoIds` field of the enclosing form. `pickedPhotos` comes from usePickedPhotos.
import without from 'lodash-es/without.js';
import { useField } from 'formik';
import { MAX_CHANGE_ORDER_PHOTO_COUNT } from '../../../domain/changeOrders';
import { useAction } from '../../hooks/useAction';
import { useRecordsById } from '../../hooks/useRecords';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import PhotoAttachments from '../photos/PhotoAttachments';

const ChangeOrderPhotosField = ({
  pickedPhotos: { pickPhotos, findPhoto },
}) => {
  const [{ value: photoIds }, , { setValue }] = useField('photoIds');
  const photosById = useRecordsById('photos');
  const remainingCount = MAX_CHANGE_ORDER_PHOTO_COUNT - photoIds.length;
  const [addPhotos] = useAction(async () =>
    setValue([...photoIds, ...(await pickPhotos(remainingCount))]),
  );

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
        photos={photoIds.map(id => findPhoto(id) ?? photosById[id] ?? { id })}
        onRemove={({ id }) => setValue(without(photoIds, id))}
      />
      <Text variant="secondary">
        Show the customer what you found. Up to {MAX_CHANGE_ORDER_PHOTO_COUNT}.
      </Text>
    </Card>
  );
};

export default ChangeOrderPhotosField;
