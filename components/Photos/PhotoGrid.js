import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {
  ErrorBanner,
  FLOATING_BUTTON_CLEARANCE,
  LoadingState,
  PagedList,
} from '../common';
import PhotoTile from './PhotoTile';

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_WIDTH = 150;
const CELL_PADDING = spacing.xs / 2;

/** `query` comes from usePhotos; `selectedIds` is null outside of selection. */
const PhotoGrid = ({query, selectedIds, onPress, onLongPress}) => {
  const {width} = useWindowDimensions();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.round(width / TARGET_TILE_WIDTH),
  );

  return (
    <PagedList
      query={query}
      numColumns={columnCount}
      extraData={selectedIds}
      onEndReachedThreshold={1.5}
      // New photos must not move the grid under a finger, except at its top.
      maintainVisibleContentPosition={{autoscrollToTopThreshold: 8}}
      contentContainerStyle={styles.content}
      renderItem={({item}) => (
        <View style={styles.cell}>
          <PhotoTile
            photo={item}
            isSelected={selectedIds?.has(item.id)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        </View>
      )}
      ListFooterComponent={
        query.isLoadingMore ? (
          <LoadingState size="small" />
        ) : (
          <ErrorBanner
            error={query.loadMoreError}
            onRetry={query.loadMore}
            style={styles.error}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: sizes.gutter - CELL_PADDING,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  cell: {padding: CELL_PADDING},
  error: {marginTop: spacing.md},
});

export default PhotoGrid;
