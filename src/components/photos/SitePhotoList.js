// A recycled grid of thumbnails. With `selectedIds`, a Set, the tiles are checkboxes.
// `onPressPhoto` must be stable, or every tile renders again on each change.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { FLASH_LIST_PROPS } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useFirstRows } from '../../hooks/useFirstRows';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import SitePhotoCell, { CELL_PADDING } from './SitePhotoCell';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 180;
const TILES_PER_SCREEN = 18;

const SitePhotoList = ({ photos, selectedIds, onPressPhoto }) => {
  // FlashList positions every item on each of its layout passes.
  const listedPhotos = useFirstRows(photos, TILES_PER_SCREEN);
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
        data={listedPhotos}
        numColumns={Math.max(
          MIN_COLUMN_COUNT,
          Math.ceil((size?.width ?? 0) / MAX_TILE_WIDTH),
        )}
        keyExtractor={photo => photo.id}
        renderItem={renderTile}
        {...FLASH_LIST_PROPS}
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
