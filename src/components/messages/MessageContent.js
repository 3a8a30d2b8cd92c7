// The text, photos, time and delivery state of a message or a note.
import { StyleSheet } from 'react-native';
import { getDeliveryLabel } from '../../../domain/messages';
import { fonts } from '../../constants/theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import PhotoGrid from '../photos/PhotoGrid';

const SINGLE_PHOTO_SIZE = 180;
const PHOTO_TILE_SIZE = 84;
const ICONS_BY_LABEL = {
  Pending: 'clock-outline',
  Failed: 'alert-circle-outline',
};

const MessageContent = ({ message, time, color, children }) => {
  const { id, body, photoIds, sender } = message;
  const deliveryLabel = getDeliveryLabel(message);
  const icon = ICONS_BY_LABEL[deliveryLabel];

  return (
    <>
      {body ? (
        <Text selectable style={{ color }}>
          {body}
        </Text>
      ) : null}
      {photoIds.length > 0 && (
        <PhotoGrid
          key={id}
          photoIds={photoIds}
          tileSize={photoIds.length === 1 ? SINGLE_PHOTO_SIZE : PHOTO_TILE_SIZE}
        />
      )}
      {children}
      <Row gap="xs" style={sender === 'user' && styles.trailing}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="caption" style={[styles.status, { color }]}>
          {deliveryLabel ? `${time} · ${deliveryLabel}` : time}
        </Text>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  trailing: { justifyContent: 'flex-end' },
  status: { flexShrink: 1, fontFamily: fonts.regular },
});

export default MessageContent;
