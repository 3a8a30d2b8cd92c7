// A recycled grid of thumbnails. With `selectedIds`, a Set, the tiles are checkboxes.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import PhotoMarker from './PhotoMarker';
import PhotoTile from './PhotoTile';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 180;
const SCROLL_ANCHORING = { disabled: true };

const SitePhotoList = ({ photos, selectedIds, onPressPhoto }) => {
  const [size, onLayout] = useLayoutSize();

  const renderTile = ({ item: photo, index }) => {
    const isSelected = selectedIds?.has(photo.id);
    return (
      <View style={styles.cell}>
        <PhotoTile
          photo={photo}
          label={`Photo ${index + 1}`}
          role={selectedIds ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={() => onPressPhoto(photo)}
        >
          {selectedIds && (
            <PhotoMarker
              corner="topRight"
              icon={isSelected && 'check'}
              fill={isSelected ? 'actionFill' : 'scrim'}
            />
          )}
        </PhotoTile>
      </View>
    );
  };

  return (
    <View onLayout={onLayout} style={styles.container}>
      {size && (
        <FlashList
          data={photos}
          numColumns={Math.max(
            MIN_COLUMN_COUNT,
            Math.ceil(size.width / MAX_TILE_WIDTH),
          )}
          keyExtractor={photo => photo.id}
          renderItem={renderTile}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
};

const CELL_PADDING = spacing.xs / 2;

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: spacing.lg,
  },
  cell: { padding: CELL_PADDING },
});

export default SitePhotoList;
