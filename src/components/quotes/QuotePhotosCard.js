// The photos that go with a quote, each beside its caption.
import partition from 'lodash-es/partition.js';
import { StyleSheet } from 'react-native';
import Card from '../common/Card';
import Row from '../common/Row';
import Text from '../common/Text';
import PhotoGrid from '../photos/PhotoGrid';

const QuotePhotosCard = ({ photos }) => {
  const [captionedPhotos, otherPhotos] = partition(photos, 'caption');
  return (
    photos.length > 0 && (
      <Card title="What we found">
        {captionedPhotos.map(({ id, caption }) => (
          <Row key={id} gap="md">
            <PhotoGrid photoIds={[id]} />
            <Text style={styles.caption}>{caption}</Text>
          </Row>
        ))}
        <PhotoGrid photoIds={otherPhotos.map(photo => photo.id)} />
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  caption: { flex: 1 },
});

export default QuotePhotosCard;
