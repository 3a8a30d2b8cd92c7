// One cell of the site photo grid. `isSelected` is undefined outside select mode.
import isEqual from 'lodash-es/isEqual.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import PhotoMarker from './PhotoMarker';
import PhotoTile from './PhotoTile';

export const CELL_PADDING = spacing.xs / 2;

const SitePhotoCell = ({ photo, index, isSelected, onPress }) => {
  const isSelectable = isSelected !== undefined;
  return (
    <View style={styles.cell}>
      <PhotoTile
        photo={photo}
        label={`Photo ${index + 1}`}
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPress(photo)}
      >
        {isSelectable && (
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

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
});

// Compared by value, because the outbox rebuilds every queued photo whenever one of them is sent.
export default memo(SitePhotoCell, isEqual);
