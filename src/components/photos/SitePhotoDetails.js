// The viewer's panel for a site photo: its caption, who took it, and its actions.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { PHOTO_STAGE_LABELS } from '../../../domain/photos';
import { formatInstant } from '../../../domain/time';
import { spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCachedRecord } from '../../hooks/useRecords';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import SyncBadge from '../sync/SyncBadge';

const SitePhotoDetails = ({ photo, onShareChange, onDelete }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const uploader = useCachedRecord('users', photo.uploadedById);
  const [changeSharing] = useAction(onShareChange);
  const [deletePhoto] = useAction(onDelete);
  const facts = [
    PHOTO_STAGE_LABELS[photo.stage],
    formatInstant(photo.takenAt, timeZone, 'MMM D, h:mm A'),
    photo.uploadedById ? uploader?.name : 'From the customer',
  ];
  return (
    <Card style={styles.card}>
      <Row>
        <Text
          variant="strong"
          color={photo.caption ? 'title' : 'secondary'}
          numberOfLines={3}
          style={styles.fill}
        >
          {photo.caption || 'No caption'}
        </Text>
        <SyncBadge record={photo} />
      </Row>
      <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      <SwitchRow
        label="Show to customer"
        icon="eye-outline"
        value={photo.isShared}
        onChange={changeSharing}
      />
      <Row>
        <Button
          label="Draw and caption"
          icon="draw"
          onPress={() =>
            navigation.navigate('PhotoEditor', { photoId: photo.id })
          }
          style={styles.fill}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete photo"
          color="danger"
          onPress={deletePhoto}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { margin: spacing.sm, gap: spacing.xs },
  fill: { flex: 1 },
});

export default SitePhotoDetails;
