// Draws arrows and circles on a site photo, and sets its caption, stage and visibility.
import pick from 'lodash-es/pick.js';
import { photoDetailsSchema, PHOTO_STAGE_LABELS } from '../../../domain/photos';
import { pickChangedFields } from '../../../domain/validation';
import Card from '../../components/common/Card';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import RecordLoader from '../../components/layout/RecordLoader';
import AnnotationField from '../../components/photos/AnnotationField';
import { useForm } from '../../hooks/useForm';
import { useSitePhotoActions } from '../../hooks/useSitePhotoActions';
import { useSitePhotos } from '../../hooks/useSitePhotos';
import { toOptions } from '../../utils/toOptions';

const PhotoForm = ({ photo, navigation }) => {
  const { photos } = useSitePhotos(photo.leadId);
  const { updatePhotos } = useSitePhotoActions(photo.leadId, photos);
  const form = useForm({
    schema: photoDetailsSchema,
    initialValues: pick(photo, Object.keys(photoDetailsSchema.fields)),
    onSubmit: async fields => {
      await updatePhotos(
        [photo],
        pickChangedFields(form.initialValues, fields),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Draw and caption" form={form}>
      <AnnotationField photo={photo} />
      <Card>
        <TextField
          name="caption"
          label="Caption"
          placeholder="What does this show?"
        />
        <SegmentedField
          name="stage"
          label="Stage"
          options={toOptions(PHOTO_STAGE_LABELS)}
        />
        <SwitchField
          name="isShared"
          label="Show to customer"
          detail="On their page and in quotes you send."
        />
      </Card>
    </FormScreen>
  );
};

const PhotoEditorScreen = ({ navigation, route }) => (
  <RecordLoader
    collectionName="photos"
    id={route.params.photoId}
    title="Draw and caption"
  >
    {photo => <PhotoForm photo={photo} navigation={navigation} />}
  </RecordLoader>
);

export default PhotoEditorScreen;
