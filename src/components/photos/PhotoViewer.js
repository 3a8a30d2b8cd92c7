// A full-screen pager with pinch and double-tap zoom. `renderDetails(photo)` fills the panel below it.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { colors, spacing } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';
import PhotoImage from './PhotoImage';

const PhotoViewer = ({ photos, initialPhotoId, renderDetails }) => {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const [pagerSize, onPagerLayout] = useLayoutSize();
  const galleryRef = useRef(null);
  const findPhotoIndex = photoId =>
    photos.findIndex(photo => photo.id === photoId);
  const [current, setCurrent] = useState({
    id: initialPhotoId,
    index: Math.max(0, findPhotoIndex(initialPhotoId)),
  });

  // The list can change while it is open: follow the photo, or its successor once it is deleted.
  const foundIndex = findPhotoIndex(current.id);
  const index =
    foundIndex >= 0 ? foundIndex : Math.min(current.index, photos.length - 1);
  const showIndex = nextIndex =>
    setCurrent({ id: photos[nextIndex]?.id, index: nextIndex });
  useEffect(() => galleryRef.current?.setIndex(index), [index]);

  const renderPhoto = photo => (
    <View
      style={
        photo.width
          ? fitContainer(photo.width / photo.height, pagerSize)
          : pagerSize
      }
    >
      <PhotoImage photo={photo} size="full" resizeMode="contain" />
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <Row gap="xs" style={styles.header}>
        <IconButton
          icon="close"
          label="Close"
          color="onFill"
          onPress={navigation.goBack}
        />
        <Text
          role="heading"
          variant="heading"
          color="onFill"
          style={styles.fill}
        >
          Photo {index + 1} of {photos.length}
        </Text>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              color="onFill"
              disabled={index === 0}
              onPress={() => showIndex(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label="Next photo"
              color="onFill"
              disabled={index === photos.length - 1}
              onPress={() => showIndex(index + 1)}
            />
          </>
        )}
      </Row>
      <View onLayout={onPagerLayout} style={styles.fill}>
        {pagerSize && (
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={photo => photo.id}
            renderItem={renderPhoto}
            initialIndex={index}
            windowSize={3}
            gap={spacing.lg}
            tapOnEdgeToItem={false}
            onIndexChange={showIndex}
          />
        )}
      </View>
      {renderDetails && (
        <ScrollView style={styles.details}>
          {renderDetails(photos[index])}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  header: { padding: spacing.xs },
  fill: { flex: 1 },
  details: { flexGrow: 0, maxHeight: '50%' },
});

export default PhotoViewer;
