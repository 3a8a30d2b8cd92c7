// A recycled grid of thumbnails. With `selectedIds`, a Set, the tiles are checkboxes.
// `onPressPhoto` must be stable, or every tile renders again on each change.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { DRAW_DISTANCE, NO_SCROLL_ANCHORING } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import SitePhotoCell, { CELL_PADDING } from './SitePhotoCell';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 180;

const SitePhotoList = ({ photos, selectedIds, onPressPhoto }) => {
  const [size, onLayout] = useLayoutSize();

  const renderTile = ({ item, index }) => (
    <SitePhotoCell
      photo={item}
      index={index}
      isSelected={selectedIds?.has(item.id)}
      onPress={onPressPhoto}
    />
  );

  return (
    <View onLayout={onLayout} style={styles.container}>
      <FlashList
        data={photos}
        numColumns={Math.max(
          MIN_COLUMN_COUNT,
          Math.ceil((size?.width ?? 0) / MAX_TILE_WIDTH),
        )}
        keyExtractor={photo => photo.id}
        renderItem={renderTile}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={styles.content}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: spacing.lg,
  },
});

export default SitePhotoList;
