// A photo that fills its parent, with its arrows and circles. `photo` needs only an `id`.
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import Icon from '../common/Icon';
import Text from '../common/Text';
import AnnotationLayer from './AnnotationLayer';

const OFFLINE_APPEARANCE = {
  icon: 'cloud-off-outline',
  message: 'This photo will load when you have signal.',
};
const FAILED_APPEARANCE = {
  icon: 'image-off-outline',
  message: 'This photo isn’t available.',
};

const PhotoImage = ({ photo, size = 'thumbnail', resizeMode = 'cover' }) => {
  const { source, error } = usePhotoSource(photo, size);
  if (source) {
    return (
      <>
        <Image
          aria-hidden
          source={source}
          resizeMode={resizeMode}
          resizeMethod={size === 'full' ? 'scale' : 'resize'}
          fadeDuration={0}
          style={styles.image}
        />
        {photo.annotations?.length > 0 && <AnnotationLayer photo={photo} />}
      </>
    );
  }
  const { icon, message } =
    error?.code === 'unreachable' ? OFFLINE_APPEARANCE : FAILED_APPEARANCE;
  return (
    <View style={styles.fallback}>
      {error ? <Icon name={icon} /> : null}
      {size === 'full' &&
        (error ? (
          <Text variant="secondary">{message}</Text>
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.action} />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
});

export default PhotoImage;
